import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const MAX_DUMP_BYTES = 256 * 2 ** 20;

const runProgram = promisify(execFile);

/** Runs the backup command of docs/operations.md and returns the archive. */
export async function dumpDatabase(url: string) {
  const {stdout} = await runProgram('pg_dump', ['--format=custom', url], {
    encoding: 'buffer',
    maxBuffer: MAX_DUMP_BYTES,
  });
  return stdout;
}

/** Runs the restore command of docs/operations.md on an empty database. */
export async function restoreDatabase(url: string, archive: Buffer) {
  const restoring = runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${url}`,
  ]);
  restoring.child.stdin!.end(archive);
  await restoring;
}

/** Returns the rows of every table in the schema, as text. */
export async function dumpSchemaRows(url: string, schemaName: string) {
  const {stdout} = await runProgram('pg_dump', [
    '--data-only',
    `--schema=${schemaName}`,
    url,
  ]);
  return stdout;
}
