import './pluralRules';
import * as en from './en';
import * as ko from './ko';
import * as tr from './tr';
import * as vi from './vi';
import {findSupportedLanguage} from './languages';

function flattenStrings(node, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resources) {
  return Object.fromEntries(
    flattenStrings(resources).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+/g))].sort(),
    ]),
  );
}

describe.each(Object.entries({ko, tr, vi}))('%s', (_language, resources) => {
  test('has every English key with the same placeholders', () => {
    expect(getPlaceholdersByKey(resources)).toEqual(getPlaceholdersByKey(en));
  });

  test('has no empty string', () => {
    expect(
      flattenStrings(resources).filter(([, text]) => text.trim() === ''),
    ).toEqual([]);
  });
});

test('every English plural has both forms', () => {
  const keys = flattenStrings(en).map(([key]) => key);
  const getStems = suffix =>
    keys
      .filter(key => key.endsWith(suffix))
      .map(key => key.slice(0, -suffix.length));
  expect(getStems('_one')).toEqual(getStems('_other'));
});

function findMatchingKeys(resources, pattern) {
  return flattenStrings(resources)
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);
}

test('no Korean particle depends on the last sound of a placeholder', () => {
  // An angle always ends in a degree sign, so its particle is fixed.
  const variableParticle =
    /(?<!angle)}}(은|는|이|가|을|를|과|와|으로|로|이에요|예요)(?![가-힣])/;
  expect(findMatchingKeys(ko, variableParticle)).toEqual([]);
});

test('no Turkish suffix depends on the vowels of a placeholder', () => {
  expect(findMatchingKeys(tr, /\}\}['’\p{L}]/u)).toEqual([]);
});

test('the first supported device language is the default', () => {
  expect(findSupportedLanguage(['de', 'tr', 'en'])).toBe('tr');
});

test('English is the default when no device language is supported', () => {
  expect(findSupportedLanguage(['de'])).toBe('en');
});
