// Checks all of a release that can be checked without Xcode or the Android SDK.
import { deepStrictEqual, match, ok } from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';

const API_URL = 'https://api.chalkline.example';
const OUTPUT_DIRECTORY = resolve('build/release');
const PLATFORMS = ['android', 'ios'];
const REACT_NATIVE = 'node_modules/.bin/react-native';
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const DEVELOPMENT_SOURCE =
  /^(dev|e2e)\/|\.test\.js$|^node_modules\/(react-dom|react-native-web|sql\.js)\//;

function runCommand(command, args, options) {
  return execFileSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, API_URL },
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
    ...options,
  });
}

const readText = path => readFileSync(path, 'utf8');

function checkBundle(platform) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const mapPath = `${bundlePath}.map`;
  runCommand(REACT_NATIVE, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Release builds leave minifying to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${mapPath}`,
    `--assets-dest=${join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  runCommand(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  runCommand('node', ['scripts/launch/launchBundle.mjs', bundlePath]);

  const sources = JSON.parse(readText(mapPath)).sources.map(source =>
    relative('.', source),
  );
  ok(sources.includes('src/App.js'), `${mapPath} does not list src/App.js`);
  deepStrictEqual(
    sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  ok(
    readText(bundlePath).includes(API_URL),
    `${bundlePath} does not contain API_URL`,
  );
}

function checkCodegen() {
  const directory = join(OUTPUT_DIRECTORY, 'codegen');
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${directory}`,
  ]);
  const paths = readdirSync(directory, { recursive: true });
  function readGeneratedFile(suffix) {
    const path = paths.find(candidate => candidate.endsWith(suffix));
    ok(path, `codegen did not write ${suffix}`);
    return readText(join(directory, path));
  }
  match(
    readGeneratedFile('/NativeRoomScannerSpec.java'),
    /void scanRoom\(Promise promise\)/,
  );
  match(
    readGeneratedFile('/ChalklineSpecs.h'),
    /@protocol NativeRoomScannerSpec/,
  );
  match(
    readGeneratedFile('/RCTModuleProviders.mm'),
    /@"RoomScanner": @"RCTRoomScanner"/,
  );
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runCommand(REACT_NATIVE, ['config']));
  const nativePackages = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  ).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(join('node_modules', name)).some(file =>
        file.endsWith('.podspec'),
      ),
  );
  const missingLinks = nativePackages.flatMap(name =>
    PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
      platform => `${name} on ${platform}`,
    ),
  );
  deepStrictEqual(missingLinks, []);
}

function checkXcodeProject() {
  const project = readText('ios/Chalkline.xcodeproj/project.pbxproj');
  const infoPlist = readText('ios/Chalkline/Info.plist');
  for (const font of readdirSync('assets/fonts').filter(file =>
    file.endsWith('.ttf'),
  )) {
    ok(
      project.includes(`${font} in Resources`),
      `the Xcode project does not copy ${font}`,
    );
    ok(infoPlist.includes(font), `Info.plist does not list ${font}`);
  }
  for (const source of readdirSync('ios/Chalkline/RoomScanner')) {
    ok(
      project.includes(`${source} in Sources`),
      `the Xcode project does not compile ${source}`,
    );
  }
}

function checkServer() {
  const options = { cwd: 'server' };
  runCommand(
    'go',
    ['build', '-o', join(OUTPUT_DIRECTORY, 'server'), './cmd/server'],
    options,
  );
  const packages = runCommand(
    'go',
    ['list', '-deps', './cmd/server'],
    options,
  ).split('\n');
  deepStrictEqual(
    packages.filter(name => /^chalkline\/server\/dev(\/|$)/.test(name)),
    [],
  );
}

const CHECKS = {
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Xcode project': checkXcodeProject,
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
  'Server binary': checkServer,
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, runCheck] of Object.entries(CHECKS)) {
  runCheck();
  console.log(`${name}: ok`);
}
