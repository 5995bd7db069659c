// The Membership Hub's zip has a folder "App Data". The Trends page gives one CSV.
export const oura = {
  name: 'Oura',
  tables: [
    {
      file: /(?:^|\/)sleep_?model[^/]*\.csv$/,
      has: ['day', 'type', 'bedtime_start', 'total_sleep_duration'],
      day: 'day',
      from: 'bedtime_start',
      to: 'bedtime_end',
      // The others are naps, and periods that the user rejected.
      where: (cell) => cell('type').toLowerCase() === 'long_sleep',
      prefer: (cell) => cell('total_sleep_duration'),
      // Oura's own app shows the lowest heart rate as the resting one.
      values: {
        sleep: { column: 'total_sleep_duration', unit: 's' },
        hrv: 'average_hrv',
        restingHr: 'lowest_heart_rate',
      },
    },
    {
      file: /(?:^|\/)daily_?activity[^/]*\.csv$/,
      has: ['day', 'steps', 'target_calories, contributors'],
      day: 'day',
      values: { steps: 'steps' },
    },
    {
      file: /(?:^|\/)daily_?spo2[^/]*\.csv$/,
      has: ['day', 'spo2_percentage', 'id, breathing_disturbance_index'],
      day: 'day',
      values: { spo2: 'spo2_percentage.average' },
    },
    { file: /(?:^|\/)vo2_?max[^/]*\.csv$/, has: ['id', 'day', 'vo2_max'], day: 'day', values: { vo2max: 'vo2_max' } },
    // Scores, whose parts are named after what they score.
    { has: ['day', 'contributors'], unused: true },
    {
      has: [
        'total sleep score, readiness score, total bedtime, activity burn, equivalent walking distance, bedtime start',
      ],
      sheet: { calories: 'burned', rows: 'night' },
    },
  ],
};
