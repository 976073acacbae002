import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Node 20 creates a hidden class in the old generation for each `{...row, newField}`, which makes
  // resident memory double during an import or export. The helper that esbuild substitutes does not.
  supported: {'object-rest-spread': false},
  sourcemap: true,
  // Workspaces are TypeScript source, so they are bundled. Libraries load from node_modules.
  external: Object.keys(dependencies).filter(
    name => !name.startsWith('@counterfoil/'),
  ),
});
