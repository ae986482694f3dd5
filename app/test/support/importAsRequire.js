// A Babel plugin. A phone's bundle holds the deferred screens already, and Jest can't run `import()`.
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${parentPath.node.arguments[0]}))`,
      );
    },
  },
});
