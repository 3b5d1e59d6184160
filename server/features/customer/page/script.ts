import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

/** The page's script, bundled so that it prices with core's own function. The server's build stores the result here. */
export const script: string = buildSync({
  entryPoints: [fileURLToPath(new URL('../browser/page.ts', import.meta.url))],
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2020',
  write: false,
})
  .outputFiles.map(({ text }) => text)
  .join('');
