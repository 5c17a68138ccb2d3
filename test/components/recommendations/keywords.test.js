import { selectKeywords } from '../../../src/components/recommendations/keywords';
import { buildKeyword } from '../../support/matching';

test('shared keywords of either side come before the other self keywords', () => {
  const profile = {
    selfKeywords: ['Golf', 'Tea', 'Hiking'].map((label) => buildKeyword(label)),
    idealKeywords: ['Kind', 'Hiking', 'Travel'].map((label) => buildKeyword(label)),
    sharedKeywordIds: ['hiking', 'travel'],
  };

  expect(selectKeywords(profile, 3).map(({ id }) => id)).toEqual(['hiking', 'travel', 'golf']);
});
