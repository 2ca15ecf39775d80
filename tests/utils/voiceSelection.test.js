import { selectVoiceLanguageCode } from '../../utils/voiceSelection.js';

it.each([
  ['de', ['en-US', 'de-AT'], 'de'],
  ['de', ['en-US', 'de_DE'], 'de'],
  ['de', ['ar-001', 'en-US'], 'en'],
  ['de', ['ar-001'], null],
  ['ku', ['en-US', 'ar-001'], 'ar'],
  ['ku', ['ar-001', 'ckb-IQ'], 'ku'],
  // A `ku` voice is Kurmanji, which cannot read Sorani's script.
  ['ku', ['ku', 'en-US'], 'en'],
  ['en', [], null],
])('language %s with the voices %j speaks %s', (languageCode, voiceLanguages, expectedCode) => {
  const voices = voiceLanguages.map((language) => ({ language }));

  expect(selectVoiceLanguageCode(languageCode, voices)).toBe(expectedCode);
});
