import { romanize } from 'es-hangul';

const METROPOLITAN_SUFFIX = /(통합특별시|특별자치시|특별시|광역시)$/;
const UNIT_SUFFIX = /(?:특별자치)?([동읍면구군시도])$/;

function romanizeStem(stem) {
  const latin = stem.replace(/([가-힣])(\d)/g, '$1 $2').replace(/[가-힣]+/g, romanize);
  return latin.charAt(0).toUpperCase() + latin.slice(1);
}

function romanizeWord(word) {
  if (METROPOLITAN_SUFFIX.test(word)) return romanizeStem(word.replace(METROPOLITAN_SUFFIX, ''));
  const unit = UNIT_SUFFIX.exec(word);
  if (!unit) return romanizeStem(word);
  return `${romanizeStem(word.slice(0, unit.index))}-${romanize(unit[1])}`;
}

/** Writes an administrative place name in the Revised Romanization: `Bulgwang 1-dong`. */
export function romanizePlaceName(name) {
  return name.split(' ').map(romanizeWord).join(' ');
}
