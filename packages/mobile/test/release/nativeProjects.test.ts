// No test compiles the native projects, so these guard the entries that a template
// upgrade could drop unnoticed.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../../scripts/paths';

const readProjectFile = relativePath =>
  readFileSync(path.join(MOBILE_DIRECTORY, relativePath), 'utf8');

test.each([
  'android/app/build.gradle',
  'ios/Noonward.xcodeproj/project.pbxproj',
])('%s runs the settings check', relativePath => {
  expect(readProjectFile(relativePath)).toContain('scripts/checkSettings.ts');
});

test.each(['audio', 'bluetooth-central', 'location'])(
  'iOS declares the %s background mode',
  mode => {
    const [backgroundModes] = readProjectFile('ios/Noonward/Info.plist').match(
      /UIBackgroundModes.*?<\/array>/s
    );
    expect(backgroundModes).toContain(`<string>${mode}</string>`);
  }
);

test.each([
  [
    'both foreground service types',
    'foregroundServiceType="connectedDevice|location"',
  ],
  ['the speech engine query', 'android.intent.action.TTS_SERVICE'],
  ['the speech recognizer query', 'android.speech.RecognitionService'],
  ['that backups are off', 'allowBackup="false"'],
])('the Android manifest declares %s', (_description, entry) => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    entry
  );
});
