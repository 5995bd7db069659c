// The app's CSV, whose column names carry their units. Its JSON is no table, and has a reader of its own.
const sleep = (part) => `Sleep Analysis [${part}]`;
const DATE = 'Date, Date/Time';

export const healthAutoExport = {
  name: 'Apple Health',
  tables: [
    {
      has: [DATE, `${sleep('Asleep')}, ${sleep('Total')}, ${sleep('Core')}, Apple Exercise Time, Apple Stand Time`],
      at: DATE,
      mayBeDaily: true,
      values: {
        steps: 'Step Count',
        // "Asleep" is the total in older versions, and in newer ones only the part that has no stage.
        sleep: { largest: [sleep('Total'), sleep('Asleep'), { sum: ['Core', 'Deep', 'REM'].map(sleep) }], unit: 'h' },
        water: 'Dietary Water, Water',
        daylight: 'Time in Daylight',
        sugar: 'Dietary Sugar, Sugar',
        calories: 'Dietary Energy',
        hrv: 'Heart Rate Variability',
        restingHr: 'Resting Heart Rate',
        spo2: 'Blood Oxygen Saturation',
        vo2max: 'VO2 Max',
      },
    },
  ],
};
