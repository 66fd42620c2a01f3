import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechRecognizer, SpeechStatus } from './speech';
import { startSpeechSession } from './speechSession';
import { trackSystemDialog } from './systemDialogs';
import { DEFAULT_LOCALES, findLanguage } from '../domain/languages';
import type { AppLocale } from '../i18n/locale';

/** Below this API level, Android ignores the request for on-device recognition. */
const MIN_ANDROID_API_LEVEL = 33;
/** Android's tag for the language that iOS calls zh-CN. */
const ANDROID_MANDARIN_TAG = 'cmn-Hans-CN';

/** The app's locale can be one that no recognizer has, such as en-NL. */
function findLanguageTag({ language, locale }: AppLocale, tags: string[]): string | undefined {
  // The other Chinese tags transcribe in Traditional characters, or another spoken language.
  const otherRegionTags =
    language === 'zh'
      ? [ANDROID_MANDARIN_TAG]
      : tags.filter((tag) => findLanguage(tag) === language);
  return [locale, DEFAULT_LOCALES[language], ...otherRegionTags].find((tag) => tags.includes(tag));
}

async function getStatus(appLocale: AppLocale): Promise<SpeechStatus> {
  const unsupported = { availability: 'unsupported', languageTag: appLocale.locale } as const;
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return unsupported;

  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const languageTag = findLanguageTag(appLocale, installedLocales);
  if (!languageTag) {
    const downloadableTag = Platform.OS === 'android' && findLanguageTag(appLocale, locales);
    return downloadableTag
      ? { availability: 'downloadNeeded', languageTag: downloadableTag }
      : unsupported;
  }

  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) return { availability: 'ready', languageTag };
  return { availability: canAskAgain ? 'permissionNeeded' : 'denied', languageTag };
}

export const deviceSpeechRecognizer: SpeechRecognizer = {
  getStatus,

  async requestPermission() {
    const { granted } = await trackSystemDialog(requestRecordingPermissionsAsync());
    if (granted && Platform.OS === 'ios') {
      await ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync();
    }
  },

  async downloadLanguage(languageTag) {
    await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: languageTag });
  },

  start: startSpeechSession,
};
