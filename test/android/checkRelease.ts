import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { ROOT } from 'dev/scripts/expo';
import { expo } from '../support/buildWeb.ts';

const EXPECTED_PERMISSIONS = [
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
  'WAKE_LOCK',
];
/** The Hermes compiler has no Linux Arm binary. */
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

/** Exports `workspace` and returns the paths in its source maps, relative to the repository root. */
function exportSourcePaths(workspace, ...exportArgs) {
  const outputDirectory = join(ROOT, workspace, '.expo/release-check');
  expo(workspace, 'export', '--source-maps', '--output-dir', outputDirectory, ...exportArgs);
  return readdirSync(outputDirectory, { recursive: true })
    .filter((file) => /\.(js|hbc)\.map$/.test(file))
    .flatMap((file) => JSON.parse(readFileSync(join(outputDirectory, file), 'utf8')).sources);
}

function isDevelopmentPath(sourcePath) {
  return /^\/(dev|test)\//.test(sourcePath);
}

function getPermissionName(element) {
  return element.$['android:name'].replace('android.permission.', '');
}

describe('Android bundle', () => {
  let sourcePaths;

  before(() => {
    sourcePaths = exportSourcePaths('drywake-mobile', '--platform', 'android', ...BYTECODE_ARGS);
  });

  test('contains the Bluetooth adapter', () => {
    assert.ok(sourcePaths.includes('/drywake-mobile/src/platform/bleRadio.ts'));
  });

  test('contains no module from dev/ or test/', () => {
    assert.deepEqual(sourcePaths.filter(isDevelopmentPath), []);
  });
});

describe('panel bundle', () => {
  let sourcePaths;

  before(() => {
    sourcePaths = exportSourcePaths('drywake-panel', '--platform', 'web');
  });

  test('contains the HTTP client', () => {
    assert.ok(sourcePaths.includes('/drywake-mobile/src/platform/httpApi.ts'));
  });

  test('contains no module from dev/ or test/', () => {
    assert.deepEqual(sourcePaths.filter(isDevelopmentPath), []);
  });
});

describe('Android configuration', () => {
  let manifest, gradleProperties;

  before(() => {
    const config = JSON.parse(expo('drywake-mobile', 'config', '--type', 'introspect', '--json'));
    const { android } = config._internal.modResults;
    manifest = android.manifest.manifest;
    gradleProperties = android.gradleProperties;
  });

  test('declares exactly the expected permissions', () => {
    const declared = manifest['uses-permission'].filter(
      (element) => element.$['tools:node'] !== 'remove',
    );
    assert.deepEqual(declared.map(getPermissionName).sort(), EXPECTED_PERMISSIONS);
  });

  test('limits the location permissions to API level 30', () => {
    const limits = manifest['uses-permission-sdk-23'].map((element) => [
      getPermissionName(element),
      element.$['android:maxSdkVersion'],
    ]);
    assert.deepEqual(Object.fromEntries(limits), {
      ACCESS_COARSE_LOCATION: '30',
      ACCESS_FINE_LOCATION: '30',
    });
  });

  test('declares one foreground service, of type connectedDevice', () => {
    const serviceTypes = manifest.application[0].service.map(
      (element) => element.$['android:foregroundServiceType'],
    );
    assert.deepEqual(serviceTypes, ['connectedDevice']);
  });

  test('raises the AsyncStorage limit to 4096 MB', () => {
    const property = gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    assert.equal(property.value, '4096');
  });
});
