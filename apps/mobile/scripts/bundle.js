// Builds both release bundles with Metro and compiles them with Hermes. Needs no native SDK.
const {execFileSync} = require('node:child_process');
const {mkdirSync} = require('node:fs');
const path = require('node:path');

const HERMES_EXECUTABLES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const appDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(appDirectory, 'dist');

function resolvePackageFile(packageName, ...segments) {
  return path.join(
    path.dirname(require.resolve(`${packageName}/package.json`)),
    ...segments,
  );
}

function runCommand(executable, commandArguments) {
  execFileSync(executable, commandArguments, {
    cwd: appDirectory,
    stdio: 'inherit',
  });
}

function compileWithHermes(bundlePath) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `Skipped Hermes: hermes-compiler has no executable for linux-${process.arch}.`,
    );
    return;
  }
  const hermesCompiler = resolvePackageFile(
    'hermes-compiler',
    'hermesc',
    HERMES_EXECUTABLES[process.platform],
  );
  runCommand(hermesCompiler, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}

mkdirSync(outputDirectory, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(outputDirectory, `index.${platform}.bundle`);
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native release builds, Hermes gets unminified source.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
  ]);
  compileWithHermes(bundlePath);
}
