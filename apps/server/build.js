import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

// V8 lets the heap grow to four times its live size, which includes the source text of every loaded module.
// These libraries have many modules, long comments and unused exports, which the build removes.
const BUNDLED_LIBRARIES = [
  'date-fns',
  'date-fns-tz',
  'fastify-type-provider-zod',
  'jose',
  'kysely',
  'zod',
];

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Node 20 creates a hidden class in the old generation for each `{...row, newField}`, which makes
  // resident memory double during an import or export. The helper that esbuild substitutes does not.
  supported: {'object-rest-spread': false},
  minifyWhitespace: true,
  lineLimit: 200,
  sourcemap: true,
  // Workspaces are TypeScript source, so they are bundled. Other libraries load from node_modules.
  external: ['@fastify/*', ...Object.keys(dependencies)].filter(
    name =>
      !name.startsWith('@counterfoil/') && !BUNDLED_LIBRARIES.includes(name),
  ),
});
