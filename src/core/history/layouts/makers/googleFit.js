// Google Takeout has one summary, and beside it a file for each day that is named by its date. Folders, files and
// columns are named in the account's language.
import { ROLE_COLUMNS } from '../../csv/vocabulary.js';

const OWN_COLUMNS = `move minutes count, heart points, heart minutes, recuento de minutos activos, puntos cardio,
  points cardio, kardiopunkte, punti cardio, pontos cardio, hartpunten, punkty kardio, kardiyo puanı, ハートポイント`;

export const googleFit = {
  name: 'Google Fit',
  tables: [
    { has: [OWN_COLUMNS, ROLE_COLUMNS.start, ROLE_COLUMNS.end], unused: true },
    { has: [OWN_COLUMNS], sheet: { calories: 'burned' } },
    // The same summary by its place in the zip, whatever its columns.
    {
      file: /(?:^|\/)(?:Google\s)?Fit\/[^/]+\/(?!\d{4}-)[^/]+\.csv$|Daily (?:activity metrics|Summaries)\.csv$/,
      needsName: true,
      has: [ROLE_COLUMNS.date],
      sheet: { calories: 'burned' },
    },
  ],
};
