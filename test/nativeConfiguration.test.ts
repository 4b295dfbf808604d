import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'evenhush-prebuild-'));

function runCommand(command, commandArguments) {
  return execFileSync(path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', command), commandArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

const readOutput = (relativePath) => readFileSync(path.join(projectDirectory, relativePath), 'utf8');
const readManifest = (sourceSet) => readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`);
/** Returns the XML without the white space between its elements. */
const readPropertyList = (fileName) => readOutput(`ios/Evenhush/${fileName}`).replace(/>\s+</g, '><');

/** Returns the main manifest of each library that Gradle links. */
function readLibraryManifests() {
  const resolveLibraries = (command) =>
    JSON.parse(runCommand('expo-modules-autolinking', [command, '--platform', 'android', '--json']));
  const sourceDirectories = [
    ...resolveLibraries('resolve').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values<{ platforms }>(resolveLibraries('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  return sourceDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Merges `manifests` as Gradle does: the union of their permissions, less those marked for removal. */
function mergePermissions(manifests: string[]) {
  const elements = manifests.join().match(/<uses-permission[^>]*>/g) ?? [];
  const getName = (element) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)?.[1];
  const removedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(() => {
  for (const entry of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    cpSync(path.join(REPOSITORY_DIRECTORY, entry), path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runCommand('expo', ['prebuild', '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the generated Android project', () => {
  it('acceptance check 11: the release has no network permission, even with those that libraries declare', () => {
    const libraryManifests = readLibraryManifests();
    expect(mergePermissions(libraryManifests)).toContain('INTERNET');

    expect(mergePermissions([readManifest('release'), readManifest('main'), ...libraryManifests])).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('lets a debug build reach Metro', () => {
    expect(mergePermissions([readManifest('debug'), readManifest('main')])).toContain('INTERNET');
  });

  it('allows no backup', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  it('declares one service, for playback and the microphone, that outlives the task', () => {
    expect(readManifest('main').match(/<service[^>]*>/g)).toEqual([
      expect.stringMatching(
        /CentralizedForegroundService.*stopWithTask="false".*foregroundServiceType="mediaPlayback\|microphone"/,
      ),
    ]);
  });

  it('is portrait, and dark from the splash screen on', () => {
    const readValues = (name) => readOutput(`android/app/src/main/res/values/${name}.xml`);

    expect(readManifest('main')).toContain('android:screenOrientation="portrait"');
    expect(readValues('colors')).toContain('"splashscreen_background">#0b0f19<');
    expect(readValues('colors')).toContain('"activityBackground">#0b0f19<');
    expect(readValues('strings')).toMatch(/user_interface_style"[^>]*>dark</);
    expect(readValues('styles')).toContain('"android:windowLightStatusBar">false<');
  });

  it('downloads no prebuilt audio binaries', () => {
    expect(readOutput('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining(['disableAudioapiFFmpeg=true', 'disableAudioapiStaticExternalLibs=true']),
    );
  });
});

describe('the generated iOS project', () => {
  it.each([
    ['UIBackgroundModes', '<array><string>audio</string></array>'],
    ['NSMicrophoneUsageDescription', '<string>Evenhush listens to the room'],
    ['ITSAppUsesNonExemptEncryption', '<false/>'],
    ['UIAppFonts', '<array><string>Ionicons.ttf</string></array>'],
    ['UIUserInterfaceStyle', '<string>Dark</string>'],
    ['UIStatusBarStyle', '<string>UIStatusBarStyleLightContent</string>'],
  ])('sets %s', (key, valueXml) => {
    expect(readPropertyList('Info.plist')).toContain(`<key>${key}</key>${valueXml}`);
  });

  it('declares no tracking and no collected data', () => {
    const privacyManifest = readPropertyList('PrivacyInfo.xcprivacy');

    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  it('downloads no prebuilt audio binaries', () => {
    expect(readOutput('ios/Podfile').split('\n')).toEqual(
      expect.arrayContaining([
        "ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'",
        "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'",
      ]),
    );
  });
});

it('identifies the app as app.evenhush on both platforms', () => {
  expect(readOutput('android/app/build.gradle')).toContain("applicationId 'app.evenhush'");
  expect(readOutput('ios/Evenhush.xcodeproj/project.pbxproj')).toMatch(
    /BUNDLE_IDENTIFIER = "?app\.evenhush"?;/,
  );
});
