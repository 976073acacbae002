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
  sourcemap: true,
  // Workspaces are TypeScript source, so they are bundled. Libraries load from node_modules.
  external: Object.keys(dependencies).filter(
    name => !name.startsWith('@counterfoil/'),
  ),
});
