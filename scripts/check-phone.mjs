// Checks what a phone build needs without Xcode or the Android SDK.
// Arguments go to `react-native bundle`, such as `--max-workers 1`.
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/phone';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const NON_RELEASE_DIRECTORIES = ['dev', 'e2e', 'test', 'web'];
// The dev gateway's route and call-in numbers, the test logins and the dev API.
const DEVELOPMENT_STRINGS = ['/dev/calls', '+780055501', '+7900000000', 'localhost:8000'];

async function runCommand(command, commandArguments) {
  const options = { maxBuffer: Infinity };
  return (await promisify(execFile)(command, commandArguments, options)).stdout;
}

function runReactNative(...commandArguments) {
  return runCommand('node_modules/.bin/react-native', commandArguments);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function assertNone(description, items) {
  if (items.length > 0) {
    throw new Error(`${description}: ${items.join(', ')}`);
  }
}

function hasNativeCode(packageName) {
  const options = { throwIfNoEntry: false };
  return PLATFORMS.some(platform => statSync(`node_modules/${packageName}/${platform}`, options));
}

async function checkAutolinking() {
  const { dependencies } = JSON.parse(await runReactNative('config'));
  const nativePackages = Object.keys(readJson('package.json').dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    assertNone(`Packages that do not autolink on ${platform}`, unlinkedPackages);
  }
  console.log(`autolinking: ${nativePackages.length} packages on both platforms`);
}

async function checkCodegen() {
  await runReactNative('codegen', '--platform', 'all', '--outputPath', OUTPUT_DIRECTORY);
  console.log('codegen: passed');
}

/** Gradle reads these values from the JSON files, but the Xcode project repeats them. */
function checkXcodeSettings() {
  const expectedTexts = {
    'ios/Koleya/Koleya.entitlements': `>applinks:${new URL(readJson('app.json').webUrl).host}<`,
    'ios/Koleya.xcodeproj/project.pbxproj': `MARKETING_VERSION = ${readJson('package.json').version};`,
  };
  for (const [filePath, text] of Object.entries(expectedTexts)) {
    if (!readFileSync(filePath, 'utf8').includes(text)) {
      throw new Error(`${filePath} must contain ${text}`);
    }
  }
}

function checkBundleContent(bundlePath) {
  const nonReleaseSources = readJson(`${bundlePath}.map`)
    .sections.flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => NON_RELEASE_DIRECTORIES.includes(source.split(path.sep)[0]));
  assertNone(`${bundlePath} contains modules that are not for release`, nonReleaseSources);

  const code = readFileSync(bundlePath, 'utf8');
  const foundStrings = DEVELOPMENT_STRINGS.filter(text => code.includes(text));
  assertNone(`${bundlePath} contains development strings`, foundStrings);
}

async function createBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  await runReactNative(
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    // As in a release build, which leaves minification to hermesc.
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ...process.argv.slice(2),
  );
  return bundlePath;
}

async function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-O', '-w', '-output-source-map', '-emit-binary'];
  await runCommand(HERMESC, [...flags, '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkXcodeSettings();
await checkAutolinking();
await checkCodegen();
const compilations = [];
for (const platform of PLATFORMS) {
  const bundlePath = await createBundle(platform);
  checkBundleContent(bundlePath);
  // hermesc uses one core, so it runs beside the next bundle.
  compilations.push(compileBytecode(bundlePath));
}
await Promise.all(compilations);
