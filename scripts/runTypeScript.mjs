// Usage: node [node flags] scripts/runTypeScript.mjs <entry.ts> [arguments]
// Bundles the entry instead of using a loader, because loaders need WebAssembly and the benchmark
// runs with --jitless, which disables it.
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

const [entryPath] = process.argv.splice(2, 1);
const outfile = path.resolve('node_modules/.cache/faultlight', `${entryPath}.mjs`);

await build({
  entryPoints: [entryPath],
  outfile,
  bundle: true,
  format: 'esm',
  packages: 'external',
  platform: 'node',
});

try {
  await import(pathToFileURL(outfile).href);
} catch (error) {
  console.error(`${entryPath}: ${error.message}`);
  process.exitCode = 1;
}
