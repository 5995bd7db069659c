// A zip with a folder for each table, for Amazfit and for older Mi Bands.
export const zepp = {
  name: 'Zepp',
  madeAt: /_(\d{13})\.csv$/,
  tables: [
    {
      file: /(?:^|\/)ACTIVITY_\d+\.csv$/,
      has: ['date', 'steps', 'runDistance'],
      day: 'date',
      values: { steps: 'steps' },
    },
    {
      file: /(?:^|\/)SLEEP_\d+\.csv$/,
      has: ['deepSleepTime', 'shallowSleepTime', 'start', 'stop'],
      // The last column lists naps as JSON.
      loose: 'quotes',
      from: 'start',
      to: 'stop',
      zone: 'utc',
      values: { sleep: { sum: ['shallowSleepTime', 'deepSleepTime', 'REMTime'] } },
    },
    // Only the walks that the band detected.
    { has: ['date', 'start', 'stop', 'distance', 'calories', 'steps'], unused: true },
    { file: /(?:ACTIVITY|SLEEP)_MINUTE_\d+\.csv$/, needsName: true, has: ['date', 'time'], unused: true },
  ],
};
