// A flat zip. Its column names follow the account's language, and its file names do not.
const LIGHT = 'light, léger, leicht, ligero, leggero, licht, leve';
const DEEP = 'deep, profond, tief, profundo, profondo, diep';
const [from, to] = ['from, de, von, desde, da, van', 'to, à, bis, hasta, a, tot, até'];
const [DATE, VALUE] = ['date, datum, fecha, data', 'value, valeur, wert, valor, valore, waarde'];

export const withings = {
  name: 'Withings',
  tables: [
    // Every file of aggregates has these two columns.
    { file: /aggregates_steps[^/]*\.csv$/, needsName: true, has: [DATE, VALUE], day: DATE, values: { steps: VALUE } },
    {
      file: /(?:^|\/)sleep\.csv$/,
      has: [from, to, LIGHT, DEEP, 'awake, éveillé, wach, despierto, sveglio, wakker, acordado'],
      from,
      to,
      values: { sleep: { sum: [LIGHT, DEEP, 'rem, paradoxal'], unit: 's' } },
    },
    { file: /(?:^|\/)(?:aggregates|raw)_[^/]*\.csv$/, needsName: true, has: [VALUE], unused: true },
  ],
};
