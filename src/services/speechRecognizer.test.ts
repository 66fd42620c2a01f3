import { readFileSync } from 'node:fs';

import { getRecordingPermissionsAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { deviceSpeechRecognizer } from './speechRecognizer';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-audio', () => ({ getRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { getSupportedLocales: jest.fn() },
}));

function getStatus({
  platform = { OS: 'android', Version: 34 },
  locale = 'en-US',
  locales = ['en-US'],
  installedLocales = locales,
  permission = { granted: true, canAskAgain: true },
}) {
  Object.assign(Platform, platform);
  jest.mocked(recognition.getSupportedLocales).mockResolvedValue({ locales, installedLocales });
  (getRecordingPermissionsAsync as jest.Mock).mockResolvedValue(permission);
  return deviceSpeechRecognizer.getStatus({ language: locale.slice(0, 2) as 'en', locale });
}

test.each([
  ['en-GB', ['en-US', 'en-GB'], 'en-GB'],
  ['en-NL', ['en-AU', 'en-US'], 'en-US'],
  ['es-MX', ['en-US', 'es-US'], 'es-US'],
  ['zh-CN', ['zh-TW', 'cmn-Hans-CN'], 'cmn-Hans-CN'],
])('locale %s among %j is recognized as %s', async (locale, locales, languageTag) => {
  expect(await getStatus({ locale, locales })).toEqual({ availability: 'ready', languageTag });
});

test('Android below API 33 is unsupported', async () => {
  const status = await getStatus({ platform: { OS: 'android', Version: 32 } });

  expect(status.availability).toBe('unsupported');
});

test('Android offers to download a language that is not installed', async () => {
  const status = await getStatus({ installedLocales: [] });

  expect(status).toEqual({ availability: 'downloadNeeded', languageTag: 'en-US' });
});

test('iOS without an on-device model is unsupported', async () => {
  const status = await getStatus({ platform: { OS: 'ios', Version: 18 }, installedLocales: [] });

  expect(status.availability).toBe('unsupported');
});

test.each([
  [true, 'permissionNeeded'],
  [false, 'denied'],
])('a missing permission with canAskAgain %p is %s', async (canAskAgain, availability) => {
  const status = await getStatus({ permission: { granted: false, canAskAgain } });

  expect(status.availability).toBe(availability);
});

describe('the installed native source', () => {
  function readNativeSource(path) {
    return readFileSync(`node_modules/expo-speech-recognition/${path}`, 'utf8');
  }

  test('refuses to start on iOS without an on-device model', () => {
    expect(readNativeSource('ios/ExpoSpeechRecognizer.swift')).toContain(
      'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition {',
    );
  });

  test('logs no transcript on Android', () => {
    const path = 'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt';

    expect(readNativeSource(path)).not.toMatch(/log\("on\w*Results\(\)/);
  });
});
