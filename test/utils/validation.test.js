import { parseBirthYear } from '../../src/components/onboarding/birthYear';
import { parseWholeNumber } from '../../src/utils/numbers';
import { createLengthRules, createNumberRules } from '../../src/utils/validation';

test.each([
  ['가나다라마바사아자차카👨‍👩‍👧', true],
  ['가나다라마바사아자차카산'.normalize('NFD'), true],
  ['가나다라마바사아자차카산들', 'Use at most 12 characters.'],
  ['👍', 'Use at least 2 characters.'],
  ['  가  ', 'Use at least 2 characters.'],
])('2 to 12 graphemes: %s gives %s', (text, expected) => {
  expect(createLengthRules({ min: 2, max: 12 }).validate(text)).toBe(expected);
});

test.each([
  ['10,000', 10000],
  ['10000원', 10000],
  [' ₩ 5,000 ', 5000],
  ['１２명', 12],
  ['0', 0],
  ['', null],
  ['-1', null],
  ['1.5', null],
  ['1,00', null],
  ['1e3', null],
])('the number in "%s" is %s', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test('a number outside its range is refused with the range', () => {
  expect(createNumberRules({ min: 2, max: 3000 }).validate('3001')).toBe(
    'Enter a number from 2 to 3,000.',
  );
});

test.each([
  ['1968', 1968],
  ['1968년생', 1968],
  ['1990', 1990],
  ['68', null],
  ['2968', null],
  ['1906', null],
])('the birth year in "%s" is %s', (text, expected) => {
  expect(parseBirthYear(text, '2027-01-11T00:00:00Z')).toBe(expected);
});
