import { errorCatalogue } from '@wedding/contract/errors';
import { deferredText } from '../src/i18n/deferredText';
import { firstText } from '../src/i18n/firstText';

function flatten(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const textIn = (language: 'en' | 'hi') =>
  [...firstText[language], ...deferredText[language]].flatMap((file) => flatten(file));
const placeholdersByKey = (language: 'en' | 'hi') =>
  Object.fromEntries(textIn(language).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]));

test('Hindi has every English key, with the same placeholders', () => {
  expect(placeholdersByKey('hi')).toEqual(placeholdersByKey('en'));
});

test('no key stands in two files', () => {
  const keys = textIn('en').map(([key]) => key);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every server error is translated', () => {
  const translated = placeholdersByKey('en');
  expect(Object.keys(errorCatalogue).filter((code) => !translated[`errors.${code}`])).toEqual([]);
});
