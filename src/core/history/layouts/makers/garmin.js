// The full export is JSON. Garmin Connect's reports are CSV.
// Older exports wrap a date in an object.
const day = 'calendarDate.date, calendarDate';
const SLEEP_REPORT = { calories: 'burned', metrics: { duration: 'sleep' } };

export const garmin = {
  name: 'Garmin',
  tables: [
    {
      file: /UDSFile_.*\.json$/,
      has: ['calendarDate', 'totalSteps, currentDayRestingHeartRate'],
      day,
      values: {
        steps: 'totalSteps',
        // `restingHeartRate` is the mean of a week.
        restingHr: 'currentDayRestingHeartRate',
        // A workout's sweat estimate opens the day with 0 ml, though nothing was logged.
        water: { column: 'hydration.valueInML', missing: 0 },
        spo2: 'averageSpo2Value',
      },
    },
    {
      file: /sleepData\.json$/,
      has: ['calendarDate', 'deepSleepSeconds, lightSleepSeconds'],
      day,
      values: { sleep: { sum: ['lightSleepSeconds', 'deepSleepSeconds', 'remSleepSeconds'], unit: 's' } },
    },
    {
      file: /MetricsMaxMetData_.*\.json$/,
      has: ['calendarDate', 'vo2MaxValue'],
      day,
      prefer: (cell) => cell('sport') !== 'CYCLING',
      values: { vo2max: 'vo2MaxValue' },
    },
    {
      file: /healthStatusData\.json$/,
      needsName: true,
      has: ['calendarDate', 'metrics'],
      day,
      each: 'metrics',
      where: (cell) => cell('type') === 'HRV',
      values: { hrv: 'value' },
    },
    { has: ['sleep score 1 day'], sheet: { sideways: true } },
    { has: ['duration', 'sleep score 7 days, sleep score 4 weeks, body battery, sleep need'], sheet: SLEEP_REPORT },
    { has: ['duration', 'score', 'bedtime', 'wake time'], sheet: SLEEP_REPORT },
    { has: ['body battery, pulse ox, hrv status, overnight hrv'], sheet: { calories: 'burned' } },
  ],
};
