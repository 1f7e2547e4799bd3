import { LANGUAGE_NAMES } from './languages';
import { findTranslationReferences } from '../../../dev/testing/translation-references';
import { getTextDirection } from '../utils/text-direction';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{\w+}}/g;
const MARKUP = /{{\w+}}|<\/?\w+>|\$t\([\w.]+\)/g;

function flattenEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

const loadEntries = (language) => flattenEntries(require(`./${language}.json`));

const ENGLISH_TEXTS = Object.fromEntries(loadEntries('en'));
const ENGLISH_KEYS = Object.keys(ENGLISH_TEXTS);

describe.each(Object.keys(LANGUAGE_NAMES))('%s', (language) => {
  const entries = loadEntries(language);

  test('has the English keys, with each of its own plural categories', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = ENGLISH_KEYS.flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders, tags and nested keys', () => {
    for (const [key, text] of entries) {
      // A singular or dual form can express the count in a word.
      const isOptional = (token) => token === '{{count}}' && /_(one|two)$/.test(key);
      const listMarkup = (value) =>
        (value.match(MARKUP) ?? []).filter((token) => !isOptional(token)).sort();
      const englishText = ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX, '_other')];
      expect({ [key]: listMarkup(text) }).toEqual({ [key]: listMarkup(englishText) });
    }
  });

  test('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('an Arabic phrase starts with an Arabic letter or a right-to-left mark', () => {
  const leftToRightPhrases = loadEntries('ar')
    .flatMap(([, text]) => text.split('\n'))
    .filter((line) => /\p{Script=Arabic}|\}.*\{/u.test(line))
    .filter((line) => getTextDirection(line.replace(PLACEHOLDER, '')) === 'ltr');
  expect(leftToRightPhrases).toEqual([]);
});

describe('the source', () => {
  const { keyPatterns, literals } = findTranslationReferences();
  const keyExpressions = keyPatterns.map(
    (pattern) => new RegExp(`^${pattern.replaceAll('.', '\\.').replaceAll('*', '(.+)')}$`),
  );

  /** Returns the keys that resolve to `key` once i18next adds a plural or a context suffix. */
  function listLookupKeys(key) {
    const singularKey = key.replace(PLURAL_SUFFIX, '');
    const [, baseKey, context] = /^(.+)_(\w+)$/.exec(singularKey) ?? [];
    return baseKey && literals.has(context) ? [singularKey, baseKey] : [singularKey];
  }

  function isReferenced(lookupKey) {
    return keyExpressions.some((expression) => {
      const computedParts = expression.exec(lookupKey)?.slice(1);
      return computedParts?.every((part) => literals.has(part));
    });
  }

  test('names only keys that exist', () => {
    const lookupKeys = ENGLISH_KEYS.flatMap(listLookupKeys);
    const hasKey = (expression) => lookupKeys.some((key) => expression.test(key));
    expect(keyExpressions.filter((expression) => !hasKey(expression))).toEqual([]);
  });

  test('names every key', () => {
    // app.config.js passes `iosPermissions` to iOS as a whole.
    const appKeys = ENGLISH_KEYS.filter((key) => !key.startsWith('iosPermissions.'));
    expect(appKeys.filter((key) => !listLookupKeys(key).some(isReferenced))).toEqual([]);
  });
});
