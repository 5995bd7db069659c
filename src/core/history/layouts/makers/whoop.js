// A zip of four CSVs in the account's language. Two cycles can start on one date, so a row is of the day of waking.
const CYCLE = `cycle start time, hora de inicio del ciclo, heure de début du cycle, startzeit des zyklus,
  ora di inizio ciclo, ora di inizio del ciclo, hora de início do ciclo`;
const RECOVERY = `recovery score, puntuación de recuperación, score de récupération, erholungswert, punteggio di recupero,
  pontuação de recuperação`;
const sheet = { calories: 'burned', dayRole: 'wake', rows: 'night' };

export const whoop = {
  name: 'Whoop',
  tables: [
    { file: /(?:physiolog|fisiol[oó]g)[^/]*\.csv$/i, has: [CYCLE, RECOVERY], sheet },
    { has: [CYCLE, 'workout start time, question text'], unused: true },
    // The file of sleeps repeats the nights, among naps.
    { has: [CYCLE], sheet },
  ],
};
