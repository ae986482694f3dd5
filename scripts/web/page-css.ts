import { fontNames, palette } from '../../app/src/theme/tokens';

const page = `
html, body, #root { height: 100% }
body { overflow: hidden; background: ${palette.page} }
#root { display: flex }
:focus-visible { outline: 2px solid ${palette.sindoor}; outline-offset: -1px }`;

// Tailwind makes images blocks, which shifts the text in html2canvas's captures.
const capture = 'img { display: inline-block }';

// Tabs that were opened earlier stay in the page. This keeps them from being painted, or reached by the Tab key.
// A tab's change of pointer-events stops at its edge, or every element in it would be restyled.
const backgroundTabs = `
[aria-hidden="true"] [role="main"] { content-visibility: hidden }
[role="main"] { pointer-events: auto }`;

// React Navigation takes a covered screen out of the layout, and Back would have to lay it all out again.
const coveredScreens = `
@supports (content-visibility: hidden) {
  [aria-hidden="true"][style*="display: none"] { display: flex !important; content-visibility: hidden }
}`;

const firstPaint = `
#first-paint {
  position: fixed; inset: 0; z-index: 1; display: grid; place-content: center; gap: 12px; padding: 24px;
  text-align: center; overflow-wrap: anywhere; color: ${palette.ink}; font: 1.125rem/1.5 system-ui, sans-serif;
  background: linear-gradient(${palette.dawn}, ${palette.waveFront} 30%, ${palette.page} 60%);
}
#first-paint h1 {
  color: ${palette.sindoor}; font: 2.5rem/1.35 ${fontNames.couple}, ${fontNames.coupleHindi}, serif;
}
#first-paint small { margin-top: 32px; font-size: 0.875rem; color: ${palette.muted} }`;

export const pageCss = page + capture + backgroundTabs + coveredScreens + firstPaint;
