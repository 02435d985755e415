import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'stillpaw-prebuild-'));

const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

// Prebuild needs no native SDK. It edits package.json, so it runs on a copy of the project.
before(() => {
  for (const name of ['app.json', 'package.json']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins']) {
    symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name));
  }
  execFileSync(EXPO_CLI_PATH, ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

// An app built with Xcode 27 terminates at launch without the scene life cycle.
test('Info.plist names the scene delegate', () => {
  assert.match(readProjectFile('ios/Stillpaw/Info.plist'), /EXExpoAppSceneDelegate/);
});

test('the Android manifest references rules for device transfer', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  const [, resourceName] = manifest.match(/android:dataExtractionRules="@(.+?)"/);

  assert.match(
    readProjectFile(`android/app/src/main/res/${resourceName}.xml`),
    /<device-transfer>/,
  );
});
