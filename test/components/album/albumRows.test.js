import { buildAlbumRows } from '../../../src/components/album/albumRows';
import { formatMonth } from '../../../src/utils/dates';

function describeRows(times) {
  return buildAlbumRows(times.map((createdAt) => ({ createdAt }))).map((row) =>
    row.type === 'month' ? formatMonth(row.startTime) : row.albumPhotos.length,
  );
}

test('a month fills rows of three', () => {
  expect(describeRows(Array(7).fill('2027-01-10T00:00:00Z'))).toEqual(['January 2027', 3, 3, 1]);
});

test('a month begins at midnight in Seoul', () => {
  expect(describeRows(['2026-12-31T15:00:00Z', '2026-12-31T14:59:59Z'])).toEqual([
    'January 2027',
    1,
    'December 2026',
    1,
  ]);
});
