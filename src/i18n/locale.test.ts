import { resolveLocale } from './locale';
import { createFakeDeviceLocale } from '../../dev/fakes/locale';

test.each([
  ['system', ['de-CH'], 'de-CH'],
  ['system', ['nl-NL', 'fr-FR'], 'fr-NL'],
  ['system', ['nl-NL'], 'en-NL'],
  ['system', ['zh-Hant-TW'], 'zh-CN'],
  ['es', ['en-US', 'es-MX'], 'es-MX'],
  ['ja', ['en-US'], 'ja-JP'],
])('the preference %s on a phone with %j gives %s', (preference, tags, expected) => {
  expect(resolveLocale(preference, tags.map(createFakeDeviceLocale)).locale).toBe(expected);
});
