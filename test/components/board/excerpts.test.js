import { splitAtMatch } from '../../../src/components/board/excerpts';

test.each([
  ['은평 산악회 소식', '은평산악', '은평 산악'],
  ['Doran Club', 'doran c', 'Doran C'],
  ['회비 (1+1) [a\\b]?', '(1+1)[a\\b]?', '(1+1) [a\\b]?'],
])('in %s, %s matches %s', (body, search, expected) => {
  expect(splitAtMatch(body, search).match).toBe(expected);
});

test('a late match in a long post keeps only the words before it', () => {
  const body = `${'가나 '.repeat(60)}칼국수`;

  expect(splitAtMatch(body, '칼국수').before).toBe('… 가나 가나 가나 ');
});

test('an empty search has no match', () => {
  expect(splitAtMatch('글', '')).toBeNull();
});
