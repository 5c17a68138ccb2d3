import { startOfMonth } from 'date-fns/startOfMonth';

import { toSeoulDate } from '../../utils/dates';

const COLUMN_COUNT = 3;
export const COLUMN_INDEXES = [...Array(COLUMN_COUNT).keys()];

function groupByMonth(albumPhotos) {
  const months = [];
  for (const albumPhoto of albumPhotos) {
    const time = Date.parse(albumPhoto.createdAt);
    if (months.length === 0 || time < months.at(-1).startTime) {
      months.push({ startTime: startOfMonth(toSeoulDate(time)).getTime(), albumPhotos: [] });
    }
    months.at(-1).albumPhotos.push(albumPhoto);
  }
  return months;
}

/**
 * Turns `albumPhotos`, newest first, into list items: a `month` heading, then its `photos` rows.
 * A row knows its neighbours, so that it can round the outer corners of the month's block.
 */
export function buildAlbumRows(albumPhotos) {
  return groupByMonth(albumPhotos).flatMap(({ startTime, albumPhotos: monthPhotos }) => {
    const rows = [{ type: 'month', id: startTime, startTime }];
    for (let index = 0; index < monthPhotos.length; index += COLUMN_COUNT) {
      rows.push({
        type: 'photos',
        id: `${startTime}-${index}`,
        albumPhotos: monthPhotos.slice(index, index + COLUMN_COUNT),
        isFirstRow: index === 0,
        followingCount: monthPhotos.length - index - COLUMN_COUNT,
      });
    }
    return rows;
  });
}
