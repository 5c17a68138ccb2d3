import openapi from '../../server/openapi.yaml';
import { getErrorMessage, resources } from '../../src/i18n';
import { setPreferences } from '../../src/stores/preferences';

// Korean has one plural form, so a plural suffix is not part of a key's identity.
const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listKeys(node, path = []) {
  if (typeof node === 'string') return [path.join('.').replace(PLURAL_SUFFIX, '')];
  return Object.entries(node).flatMap(([key, child]) => listKeys(child, [...path, key]));
}

test.each(Object.keys(resources.ko))('%s has the same keys in both languages', (namespace) => {
  expect(new Set(listKeys(resources.en[namespace]))).toEqual(
    new Set(listKeys(resources.ko[namespace])),
  );
});

test('an error code is found in a feature namespace', () => {
  expect(getErrorMessage({ code: 'sign_in_cancelled' })).toBe(
    'Sign-in was cancelled. Please try again.',
  );
});

test('an unknown error code gets the general message', () => {
  expect(getErrorMessage({ code: 'never_seen' })).toBe('Something went wrong. Please try again.');
});

test('a chosen language overrides the device language', () => {
  setPreferences({ language: 'ko' });
  expect(getErrorMessage({ code: 'unauthorized' })).toBe('다시 로그인해 주세요.');
});

test('every notice kind of the API has a text', () => {
  const { enum: kinds } = openapi.components.schemas.Notice.properties.kind;

  expect(Object.keys(resources.en.notices.kinds)).toEqual(expect.arrayContaining(kinds));
});
