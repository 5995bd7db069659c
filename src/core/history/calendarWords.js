// Month and weekday names in the app's languages, matched by their beginning. Japanese months are numbers.
import { fold } from './words.js';

const MONTHS = [
  'january february march april may june july august september october november december',
  'enero febrero marzo abril mayo junio julio agosto septiembre/setiembre octubre noviembre diciembre',
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  'januar/jänner februar märz/mrz/maerz april mai juni juli august september oktober november dezember',
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  'januari februari maart/mrt april mei juni juli augustus september oktober november december',
  'styczeń luty marzec kwiecień maj czerwiec lipiec sierpień wrzesień październik listopad grudzień',
  'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia',
  'ocak şubat mart nisan mayıs haziran temmuz ağustos eylül ekim kasım aralık',
];

const WEEKDAYS = `
  monday tuesday wednesday weds thursday friday saturday sunday
  lunes martes miércoles jueves viernes sábado domingo
  lundi mardi mercredi jeudi vendredi samedi dimanche
  montag dienstag mittwoch donnerstag freitag samstag sonnabend sonntag
  lunedì martedì mercoledì giovedì venerdì sabato domenica
  segunda terça quarta quinta sexta feira
  maandag dinsdag woensdag donderdag vrijdag zaterdag zondag
  poniedziałek pn wtorek środa czwartek piątek pt sobota sb niedziela ndz
  pazartesi pzt salı çarşamba perşembe cuma cumartesi cmt pazar`;

// Ordinal endings and the small words around a date: "1st", "1er", "1 de junio", "2026 r.".
const LINKS = 'st nd rd th er o of the de del den le el il r roku';

const beginnings = (word, shortest) =>
  Array.from({ length: word.length - shortest + 1 }, (_, extra) => word.slice(0, shortest + extra));

const monthByWord = new Map();
for (const line of MONTHS) {
  for (const [index, spellings] of fold(line).split(' ').entries()) {
    for (const word of spellings.split('/').flatMap((spelling) => beginnings(spelling, 3))) {
      // "jui" begins two months, so it names neither.
      monthByWord.set(word, monthByWord.has(word) && monthByWord.get(word) !== index + 1 ? null : index + 1);
    }
  }
}

const weekdays = fold(WEEKDAYS).trim().split(/\s+/);
const asides = new Set([...LINKS.split(' '), ...weekdays.flatMap((word) => beginnings(word, 2))]);

/** 1 to 12, or null. */
export const monthNamed = (word) => monthByWord.get(word) ?? null;

/** Whether a date means the same without this word. Some are months too: "mar" is Tuesday in three languages. */
export const isAside = (word) => asides.has(word);
