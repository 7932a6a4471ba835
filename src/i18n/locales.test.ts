import {
  changeLanguage,
  getCurrentLanguage,
  getLocaleTag,
  i18n,
  LANGUAGES,
} from '.';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flattenKeys = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenKeys(value, `${prefix}${key}.`),
  );

const loadTexts = language =>
  Object.fromEntries(flattenKeys(require(`./locales/${language}`).resources));

const listPlaceholders = text => [...new Set(text.match(/{{\w+/g))].sort();

const englishTexts = loadTexts('en');

/** Returns the English keys, with each plural in the forms that `language` has. */
const listExpectedKeys = language => {
  const {pluralCategories} = new Intl.PluralRules(
    getLocaleTag(language),
  ).resolvedOptions();
  const keys = Object.keys(englishTexts).flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : key,
  );
  return [...new Set(keys)].sort();
};

describe.each(LANGUAGES)('%s', language => {
  const texts = loadTexts(language);

  test('has every key and plural form, and no others', () => {
    expect(Object.keys(texts).sort()).toEqual(listExpectedKeys(language));
  });

  test('keeps every placeholder', () => {
    const mismatchedKeys = Object.keys(texts).filter(key => {
      const englishText =
        englishTexts[key] ??
        englishTexts[key.replace(PLURAL_SUFFIX, '_other')] ??
        '';
      return (
        String(listPlaceholders(texts[key])) !==
        String(listPlaceholders(englishText))
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

describe('European Portuguese', () => {
  beforeAll(() => changeLanguage('pt'));

  test('uses the plural for zero', () => {
    expect(i18n.t('clubs:memberCount', {count: 0})).toBe('0 membros');
  });

  test('groups thousands with a space', () => {
    expect(i18n.t('clubs:memberCount', {count: 12345})).toBe(
      '12\u00a0345 membros',
    );
  });

  test('is `pt` for the server', () => {
    expect(getCurrentLanguage()).toBe('pt');
  });
});
