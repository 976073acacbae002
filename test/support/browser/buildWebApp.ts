import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const WEB_WORKSPACE_DIRECTORY = fileURLToPath(
  new URL('../../../apps/web', import.meta.url),
);

/** Makes the production build in a child process, because vitest sets NODE_ENV to "test". */
export async function buildWebApp(outputDirectory: string) {
  await promisify(execFile)(
    'npm',
    [
      'run',
      'build',
      '--',
      '--outDir',
      outputDirectory,
      '--emptyOutDir',
      '--logLevel',
      'error',
    ],
    {
      cwd: WEB_WORKSPACE_DIRECTORY,
      env: {...process.env, NODE_ENV: 'production'},
    },
  );
}
