// Numbers and durations as people write them, for typed fields and for files.
const ALWAYS_GROUPING = /(?<=\d)[\s'’](?=\d{3}(?!\d))/g;
const SPELLINGS = {
  '.': { shape: /^[+-]?(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d*)?(?:e[+-]?\d+)?$/i, grouping: /,/g },
  ',': { shape: /^[+-]?(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?(?:e[+-]?\d+)?$/i, grouping: /\./g },
};

// NFKC turns full-width digits and no-break spaces into plain ones.
const plain = (text) => text.normalize('NFKC').replace('−', '-').trim();

/** The number that `text` spells when `decimalMark` ('.' or ',') starts the fraction, or null. */
export function readNumber(text, decimalMark) {
  const { shape, grouping } = SPELLINGS[decimalMark];
  const compact = plain(text).replace(ALWAYS_GROUPING, '');
  if (!/\d/.test(compact) || !shape.test(compact)) return null;
  const number = Number(compact.replace(grouping, '').replace(',', '.'));
  return Number.isFinite(number) ? number : null;
}

/** Every number that `text` can mean: none, one, or two for the likes of "1,234". */
export const numberReadings = (text) =>
  [...new Set([readNumber(text, '.'), readNumber(text, ',')])].filter((number) => number !== null);

const HOURS = 'h|hrs?|hours?|horas?|heures?|std|stunden?|or[ae]|u|uur|godz\\p{L}*|sa|saat|時間';
const MINUTES = 'm|mn|min\\p{L}*|dk|dakika|分';
const SECONDS = 's|se[ckg]\\p{L}*|sn|saniye|秒';
const part = (words) => `(?:(\\d+(?:[.,]\\d+)?)\\s*(?:${words})\\.?,?\\s*)?`;
const SPELLED_DURATION = new RegExp(`^${part(HOURS)}(?:(\\d{1,2})$|${part(MINUTES)}${part(SECONDS)}$)`, 'iu');
const CLOCK_DURATION = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;

/** Minutes in a duration that names its own units ("7:30", "7h 30min", "7h30"), or null. */
export function readDuration(text) {
  const amounts = (match) => match.slice(1).map((digits) => Number(digits?.replace(',', '.') ?? 0));
  const written = plain(text);
  const clock = CLOCK_DURATION.exec(written);
  if (clock) {
    const [hours, minutes, seconds] = amounts(clock);
    return hours * 60 + minutes + seconds / 60;
  }
  const spelled = /\p{L}/u.test(written) && SPELLED_DURATION.exec(written);
  if (!spelled) return null;
  const [hours, bareMinutes, minutes, seconds] = amounts(spelled);
  return hours * 60 + bareMinutes + minutes + seconds / 60;
}
