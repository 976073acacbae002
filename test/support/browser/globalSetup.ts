import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import setUpTemplateDatabase from '../server/globalSetup';
import {buildWebApp} from './buildWebApp';

/** Builds into a directory of this run, unless TEST_WEB_APP_DIRECTORY names an existing build. */
async function setUpWebAppBuild() {
  if (process.env.TEST_WEB_APP_DIRECTORY) {
    return async () => {};
  }
  const outputDirectory = await mkdtemp(join(tmpdir(), 'counterfoil-web-'));
  await buildWebApp(outputDirectory);
  process.env.TEST_WEB_APP_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, {recursive: true});
}

export default async function setUpBrowserTests() {
  const removeBuild = await setUpWebAppBuild();
  const dropDatabases = await setUpTemplateDatabase();
  return async () => {
    await Promise.all([removeBuild(), dropDatabases()]);
  };
}
