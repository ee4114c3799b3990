import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'locales', 'modules', 'plugins'];
const PREBUILD_TIMEOUT_MS = 180_000;
const ML_KIT_PACKAGE = '@react-native-ml-kit/text-recognition';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

function runNpx(command) {
  return execFileSync('npx', ['--no-install', ...command.split(' ')], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

function runAutolinking(command) {
  return JSON.parse(runNpx(`expo-modules-autolinking ${command} --json`));
}

function readOutput(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readManifest(sourceSet) {
  return readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

/** Returns the permissions of the manifests, less those that one of them removes. */
function listPermissions(sourceSets) {
  const xml = sourceSets.map(readManifest).join('');
  const matchNames = (pattern) => [...xml.matchAll(pattern)].map((match) => match[1]);
  const removedNames = matchNames(/android\.permission\.(\w+)" tools:node="remove"/g);
  return matchNames(/android\.permission\.(\w+)"/g).filter((name) => !removedNames.includes(name));
}

beforeAll(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runNpx('expo prebuild --no-install');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('the release manifests declare no network or microphone permission', () => {
    expect(listPermissions(['main', 'release'])).toEqual([
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['INTERNET', 'ACCESS_NETWORK_STATE', 'RECORD_AUDIO'])(
    'the release removes %s from library manifests',
    (name) => {
      expect(readManifest('main') + readManifest('release')).toContain(
        `"android.permission.${name}" tools:node="remove"`,
      );
    },
  );

  test('a development build keeps INTERNET for Metro', () => {
    expect(listPermissions(['main', 'debug'])).toContain('INTERNET');
  });

  test('cloud backup is off', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  test('ML Kit is linked', () => {
    const { dependencies } = runAutolinking('react-native-config --platform android');

    expect(Object.keys(dependencies)).toContain(ML_KIT_PACKAGE);
  });

  test.each([
    { directory: 'values', expected: 'Handwriting Practice' },
    { directory: 'values-b+zh+Hans', expected: '习字帖' },
  ])('the app name in $directory is $expected', ({ directory, expected }) => {
    expect(readOutput(`android/app/src/main/res/${directory}/strings.xml`)).toContain(expected);
  });
});

describe('iOS', () => {
  function readLocalizedStrings(locale) {
    const text = readOutput(`ios/HandwritingPractice/Supporting/${locale}.lproj/InfoPlist.strings`);
    const entries = [...text.matchAll(/"?(\w+)"? = "(.*)";/g)].map((match) => match.slice(1));
    return Object.fromEntries(entries);
  }

  test('ML Kit is not linked', () => {
    const { dependencies } = runAutolinking('react-native-config --platform ios');

    expect(Object.keys(dependencies)).toContain('react-native-view-shot');
    expect(Object.keys(dependencies)).not.toContain(ML_KIT_PACKAGE);
  });

  test('the local modules are linked', () => {
    const { modules } = runAutolinking('resolve --platform apple');

    expect(modules.flatMap((module) => module.pods.map((pod) => pod.podName))).toEqual(
      expect.arrayContaining(['BackupExclusion', 'VisionTextRecognition']),
    );
  });

  test('Info.plist has no microphone prompt', () => {
    const keys = readOutput('ios/HandwritingPractice/Info.plist').match(/NS\w+UsageDescription/g);

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      // A build phase of expo-dev-client deletes this key from a release.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each([
    { locale: 'en', appName: 'Handwriting Practice', promptWord: 'practice sheet' },
    { locale: 'zh-Hans', appName: '习字帖', promptWord: '字帖' },
  ])('the name and prompts exist in $locale', ({ locale, appName, promptWord }) => {
    expect(readLocalizedStrings(locale)).toEqual({
      CFBundleDisplayName: appName,
      NSCameraUsageDescription: expect.stringContaining(promptWord),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining(promptWord),
      NSPhotoLibraryUsageDescription: expect.stringContaining(promptWord),
    });
  });
});
