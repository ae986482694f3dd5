import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** Bundles the server and the contract into dist/<folder>/cli.js. Dependencies stay in node_modules. */
export const bundleServer = (folder: string) =>
  build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: ['server/src/cli.ts'],
    outfile: `dist/${folder}/cli.js`,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    alias: { '@wedding/contract': './contract/src' },
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
  });
