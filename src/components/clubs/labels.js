import { i18n } from '../../i18n';
import { formatPlaceName, joinLabels } from '../../utils/labels';
import { formatNumber } from '../../utils/numbers';

export const ICONS_BY_CATEGORY = {
  hiking: 'trail-sign-outline',
  exercise: 'bicycle-outline',
  volunteering: 'hand-left-outline',
  self_development: 'book-outline',
  hobby: 'color-palette-outline',
  social: 'cafe-outline',
};

export const CATEGORIES = Object.keys(ICONS_BY_CATEGORY);

export function getCategoryLabel(category) {
  return i18n.t(`clubs:categories.${category}`);
}

/** Returns undefined when a block hides the host from the viewer. */
export function getHost({ memberPreviews }) {
  return memberPreviews.find(({ role }) => role === 'host')?.member;
}

export function isClubFull({ memberCount, memberLimit }) {
  return memberCount >= memberLimit;
}

/** `0.8km`, or `우리 동네` for the member's own neighborhood. */
export function formatDistance(distanceKm) {
  if (distanceKm === 0) return i18n.t('clubs:distance.here');
  const distance = formatNumber(distanceKm < 10 ? distanceKm : Math.round(distanceKm));
  return i18n.t('clubs:distance.km', { distance });
}

/** `불광1동 · 0.8km · 42명` */
export function formatClubSummary({ neighborhoodName, distanceKm, memberCount }) {
  return joinLabels([
    formatPlaceName(neighborhoodName),
    formatDistance(distanceKm),
    i18n.t('clubs:memberCount', { count: memberCount }),
  ]);
}
