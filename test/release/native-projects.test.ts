import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const projectRoot = mkdtempSync(join(tmpdir(), 'mirisem-prebuild-'));

const readGeneratedFile = (path) => readFileSync(join(projectRoot, path), 'utf8');
const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

function listPermissions(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(([tag, name]) => ({
    name: name.replace('android.permission.', ''),
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const paths = Object.keys(packages)
    .filter(Boolean)
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'));
  return paths.filter((path) => existsSync(path)).map((path) => readFileSync(path, 'utf8'));
}

// Prebuild writes the native projects from a template. It needs no platform SDK.
beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    cpSync(path, join(projectRoot, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'));
  execFileSync('npm', ['run', '-s', 'expo', '--', 'prebuild', projectRoot, '--no-install'], {
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('Android', () => {
  test('backup is off', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app storage', (section) => {
    const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml').split(
      section,
    )[1];
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(rules.match(/(?<=exclude domain=")\w+/g)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  });

  test('the app and its libraries leave only INTERNET and VIBRATE', () => {
    const permissions = [readManifest(), ...readLibraryManifests()].flatMap(listPermissions);
    const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
    const keptNames = permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name));
    expect(new Set(keptNames)).toEqual(new Set(['INTERNET', 'VIBRATE']));
  });
});

describe('iOS', () => {
  test('the database directory is excluded from backup at launch', () => {
    expect(readGeneratedFile('ios/app/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^]*"SQLite"[^]*isExcludedFromBackup = true/,
    );
  });

  test('no permission prompt is declared', () => {
    expect(readGeneratedFile('ios/app/Info.plist')).not.toContain('UsageDescription');
  });
});
