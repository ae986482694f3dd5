import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { linkPreview } from './art';
import { bundleApp } from './web/bundle';
import { writeFonts } from './web/fonts';
import { pageCss } from './web/page-css';

const webDir = 'dist/web';
const urlsOf = async (pattern: RegExp) =>
  (await readdir(webDir, { recursive: true }))
    .map((file) => `/${file.replaceAll(sep, '/')}`)
    .filter((url) => pattern.test(url));

/** The styles go into the page, so that its first paint waits for no second request. */
async function inlineStyles(fontCss: string) {
  const sheets = await Promise.all((await urlsOf(/\.css$/)).map((url) => readFile(join(webDir, url), 'utf8')));
  const page = (await readFile(join(webDir, 'index.html'), 'utf8'))
    .replace(/<link[^>]+\.css"[^>]*>/g, '')
    .replace('</head>', () => `<style>${fontCss}${sheets.join('')}${pageCss}</style></head>`);
  await writeFile(join(webDir, 'index.html'), page);
}

async function compress(url: string) {
  const file = join(webDir, url);
  const bytes = await readFile(file);
  // The best setting is slow, and only the first download needs it.
  const params = { [constants.BROTLI_PARAM_QUALITY]: /\/(index|first)-/.test(url) ? 11 : 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await bundleApp(webDir);
await inlineStyles(await writeFonts(webDir));
await linkPreview().jpeg({ quality: 85 }).toFile(join(webDir, 'link-preview.jpg'));
await build({
  entryPoints: ['scripts/web/service-worker.ts'],
  outfile: join(webDir, 'service-worker.js'),
  define: { BUILD_FILES: JSON.stringify(await urlsOf(/\.(js|woff2)$/)) },
  minify: true,
});
await Promise.all((await urlsOf(/\.(js|wasm)$/)).map(compress));
