import rows from '../../server/data/neighborhoods.json';
import { romanizePlaceName } from './romanization';
import { toSearchKey, trimComposingJamo } from './text';

const EARTH_RADIUS_KM = 6371;
const NEARBY_RADIUS_KM = 50;
const NEARBY_COUNT = 8;

export const neighborhoods = rows.map(([code, province, district, name, lat, lng]) => ({
  code,
  province,
  district,
  name,
  lat,
  lng,
}));

export function getNeighborhood(code) {
  return neighborhoods.find((neighborhood) => neighborhood.code === code);
}

function getDistanceKm(from, to) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const east = toRadians(to.lng - from.lng) * Math.cos(toRadians((from.lat + to.lat) / 2));
  return Math.hypot(east, toRadians(to.lat - from.lat)) * EARTH_RADIUS_KM;
}

/** Returns the centroids closest to `position`, nearest first; none for a position abroad. */
export function findNearbyNeighborhoods(position) {
  return neighborhoods
    .map((neighborhood) => ({ neighborhood, distanceKm: getDistanceKm(position, neighborhood) }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, NEARBY_COUNT)
    .map(({ neighborhood }) => neighborhood);
}

function toSearchText(text) {
  return toSearchKey(text).replaceAll('-', '');
}

function createSearchIndex(formatName) {
  return neighborhoods.map((neighborhood) => {
    const { province, district, name } = neighborhood;
    // People say 불광동 for the administrative 불광1동 and 불광2동.
    const unnumberedName = name.replace(/제?[\d·.,]+가?동$/, '동');
    const buildText = (parts) => toSearchText(parts.map(formatName).join(''));
    return {
      neighborhood,
      nameText: buildText([name, unnumberedName]),
      fullText: buildText([province, district, name, unnumberedName]),
    };
  });
}

const searchIndexes = {};

function getSearchIndex(query) {
  if (/[a-z]/i.test(query)) return (searchIndexes.latin ??= createSearchIndex(romanizePlaceName));
  return (searchIndexes.hangul ??= createSearchIndex((name) => name));
}

/** Returns the neighborhoods that match every word of `query`, name matches first. */
export function searchNeighborhoods(query) {
  const words = trimComposingJamo(query).split(/\s+/).map(toSearchText);
  const matches = getSearchIndex(query).filter(({ fullText }) =>
    words.every((word) => fullText.includes(word)),
  );
  const isNameMatch = ({ nameText }) => nameText.startsWith(words.at(-1));
  return [...matches.filter(isNameMatch), ...matches.filter((match) => !isNameMatch(match))].map(
    ({ neighborhood }) => neighborhood,
  );
}

/** Returns the provinces, the districts of `[province]`, or the neighborhoods of a district. */
export function listRegionEntries([province, district]) {
  const matches = neighborhoods.filter(
    (entry) =>
      (!province || entry.province === province) && (!district || entry.district === district),
  );
  const regionNames = [
    ...new Set(matches.map((entry) => (province ? entry.district : entry.province))),
  ];
  // Sejong has no districts to choose from.
  if (regionNames.length === 1)
    return matches.sort((first, second) => (first.name < second.name ? -1 : 1));
  // Seoul, the first row of the data, stays ahead of the alphabetical order.
  const leadingNames = province ? [] : regionNames.splice(0, 1);
  return [...leadingNames, ...regionNames.sort()].map((name) => ({ name }));
}
