import { resolveLanguage } from './resolve-language';

test.each([
  { setting: 'system', languageCodes: ['zh', 'en'], expected: 'zh-Hans' },
  { setting: 'system', languageCodes: ['en', 'zh'], expected: 'en' },
  { setting: 'system', languageCodes: ['fr', 'zh'], expected: 'zh-Hans' },
  { setting: 'system', languageCodes: ['fr'], expected: 'en' },
  { setting: 'en', languageCodes: ['zh'], expected: 'en' },
])(
  'setting $setting with device languages $languageCodes resolves to $expected',
  ({ setting, languageCodes, expected }) => {
    const locales = languageCodes.map((languageCode) => ({ languageCode }));

    expect(resolveLanguage(setting, locales)).toBe(expected);
  },
);
