// Builds the iOS and Android release bundles and compiles them with hermesc.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin'};
const hermescPath = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);
const environment = {
  CLASP_API_URL: 'https://api.clasp.example',
  CLASP_WEB_URL: 'https://clasp.example',
  ...process.env,
};

const runCommand = (command, args) =>
  execFileSync(command, args, {env: environment, stdio: 'inherit'});

const checkReleaseSources = sourceMapPath => {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources.filter(source =>
    /^(dev|web|test)\//.test(path.relative('.', source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} includes ${forbiddenSources.join(', ')}`);
  }
};

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, {recursive: true});
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a native release build, hermesc does the minifying.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkReleaseSources(`${bundlePath}.map`);
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`Compiled ${bundlePath}.hbc`);
}
