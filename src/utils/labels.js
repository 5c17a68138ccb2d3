import { i18n } from '../i18n';
import { romanizePlaceName } from './romanization';

/** Joins the non-empty `parts` as in `불광1동 · 0.8km · 42명`. */
export function joinLabels(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the nickname, or "Deleted member" for a null `member`. */
export function getMemberName(member) {
  return member ? member.nickname : i18n.t('member.deleted');
}

/** `60대 초반` */
function formatAgeBand({ decade, part }) {
  return i18n.t(`member.ageBand.${part}`, { decade });
}

/** `불광1동` in Korean, `Bulgwang 1-dong` in English. */
export function formatPlaceName(name) {
  return i18n.language === 'ko' ? name : romanizePlaceName(name);
}

/** `60대 초반 · 불광1동` */
export function formatMemberSummary({ ageBand, neighborhoodName }) {
  return joinLabels([formatAgeBand(ageBand), formatPlaceName(neighborhoodName)]);
}

export function getKeywordLabel({ labelKo, labelEn }) {
  return i18n.language === 'ko' ? labelKo : labelEn;
}
