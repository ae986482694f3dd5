const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Paper draws our icons, in place of a second icon font of 479 kB.
const paperIconModule = /material-design-icons$|MaterialCommunityIcons$/;
config.resolver.resolveRequest = (context, name, platform) =>
  paperIconModule.test(name)
    ? { type: 'sourceFile', filePath: require.resolve('./src/components/ui/PaperIcon.tsx') }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
