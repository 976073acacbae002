import {runViteBuild} from '../runViteBuild';

export function buildWebApp(outputDirectory: string) {
  return runViteBuild('apps/web', outputDirectory);
}
