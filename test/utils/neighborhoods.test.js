import {
  findNearbyNeighborhoods,
  listRegionEntries,
  neighborhoods,
  searchNeighborhoods,
} from '../../src/utils/neighborhoods';
import { romanizePlaceName } from '../../src/utils/romanization';

const listNames = (entries) => entries.map(({ name }) => name);

test.each(['불광동', '불광', '은평구 불광', '불광ㄷ', 'bulgwang', 'Bulgwang-dong'])(
  'the search "%s" finds both parts of 불광동',
  (query) => {
    expect(listNames(searchNeighborhoods(query))).toEqual(['불광1동', '불광2동']);
  },
);

test('a name match precedes a district match', () => {
  expect(searchNeighborhoods('송파')[0].name).toBe('송파1동');
});

test('the nearest neighborhood of a centroid is its own', () => {
  const [{ lat, lng, code }] = searchNeighborhoods('해운대구 우1동');
  expect(findNearbyNeighborhoods({ lat, lng })[0].code).toBe(code);
});

test('a position abroad has no nearby neighborhood', () => {
  expect(findNearbyNeighborhoods({ lat: 35.68, lng: 139.77 })).toEqual([]);
});

test('browsing by region reaches every neighborhood once', () => {
  const collectCodes = (path) =>
    listRegionEntries(path).flatMap(({ code, name }) => code ?? collectCodes([...path, name]));
  expect(collectCodes([]).sort()).toEqual(neighborhoods.map(({ code }) => code).sort());
});

test.each([
  ['불광1동', 'Bulgwang 1-dong'],
  ['은평구', 'Eunpyeong-gu'],
  ['서울특별시', 'Seoul'],
  ['강원특별자치도', 'Gangwon-do'],
  ['성남시 분당구', 'Seongnam-si Bundang-gu'],
])('%s is romanized as %s', (name, expected) => {
  expect(romanizePlaceName(name)).toBe(expected);
});

test('every place name romanizes without Hangul', () => {
  const names = neighborhoods.flatMap(({ province, district, name }) => [province, district, name]);
  expect(
    [...new Set(names)].map(romanizePlaceName).filter((name) => /[가-힣]|undefined/.test(name)),
  ).toEqual([]);
});
