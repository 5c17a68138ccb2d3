import { toSeoulDate } from '../../utils/dates';
import { limits } from '../../utils/limits';
import { parseWholeNumber } from '../../utils/numbers';

/** Returns the year in `text`, or null for an implausible one such as 68 or 2968. */
export function parseBirthYear(text, now = Date.now()) {
  const birthYear = parseWholeNumber(text);
  if (birthYear === null) return null;
  const age = toSeoulDate(now).getFullYear() - birthYear;
  return age >= 0 && age <= limits.account.maxAge ? birthYear : null;
}
