import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

/**
 * Makes a production build in a child process, because vitest sets NODE_ENV to "test".
 * projectDirectory holds vite.config.ts, and is relative to the repository's root.
 */
export async function runViteBuild(
  projectDirectory: string,
  outputDirectory: string,
) {
  await promisify(execFile)(
    'npx',
    [
      'vite',
      'build',
      `--outDir=${outputDirectory}`,
      '--emptyOutDir',
      '--logLevel=error',
    ],
    {
      cwd: fileURLToPath(new URL(`../../${projectDirectory}`, import.meta.url)),
      env: {...process.env, NODE_ENV: 'production'},
    },
  );
}
