import { i18n } from '../../i18n';
import { formatNumber } from '../../utils/numbers';
import { countDaysUntil } from './schedule';

/** `5,000원`, or `무료` for 0. */
export function formatCost(costKrw) {
  if (costKrw === 0) return i18n.t('meetups:cost.free');
  return i18n.t('meetups:cost.amount', { amount: formatNumber(costKrw) });
}

/** `오늘`, `내일`, then `5일 뒤`. */
export function formatCountdown(startsAt) {
  const dayCount = countDaysUntil(startsAt);
  const name = ['today', 'tomorrow'][dayCount] ?? 'days';
  return i18n.t(`meetups:countdown.${name}`, { dayCount });
}

/** `8 / 12명` */
export function formatSeats({ attendeeCount, capacity }) {
  return i18n.t('meetups:seats', { attendeeCount, capacity });
}
