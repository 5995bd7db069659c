// A folder with one CSV for each table. Line 1 names the table, as the file's name does.
const table = (name) => new RegExp(`com\\.samsung\\.s?health\\.${name}(?:\\.\\d+[^/]*\\.csv|\\.csv|)$`);
const entries = (name, values) => ({
  file: table(name),
  needsName: true,
  has: ['start_time', 'time_offset'],
  at: 'start_time',
  offset: 'time_offset',
  values,
});
// The date at midnight UTC, as milliseconds or text. `update_time` may be days later.
const day = 'day_time';

export const samsung = {
  name: 'Samsung Health',
  madeAt: /\.(\d{8})\d{4,6}\.csv$/,
  tables: [
    // In these two, each device has a row, and one more row merges them.
    {
      file: table('step_daily_trend'),
      has: [day, 'count', 'source_type'],
      day,
      prefer: (cell) => Number(cell('source_type')) === -2,
      values: { steps: 'count' },
    },
    {
      file: table('tracker.pedometer_day_summary'),
      has: [day, 'step_count', 'source_info'],
      day,
      prefer: (cell) => cell('source_info') !== '',
      values: { steps: 'step_count' },
    },
    { file: table('activity.day_summary'), has: [day, 'step_count', 'datauuid'], day, values: { steps: 'step_count' } },
    {
      file: table('sleep'),
      needsName: true,
      has: ['start_time', 'end_time', 'time_offset'],
      from: 'start_time',
      to: 'end_time',
      offset: 'time_offset',
      nightId: 'combined_id',
      values: { sleep: { column: 'sleep_duration', orSpan: true } },
    },
    entries('water_intake', { water: 'amount' }),
    entries('nutrition', { calories: 'calorie', sugar: 'sugar' }),
    entries('food_intake', { calories: 'calorie' }),
    // A night's mean goes under the morning.
    { ...entries('tracker.oxygen_saturation', { spo2: 'spo2' }), at: 'end_time, start_time' },
    { has: ['datauuid'], unused: true },
  ],
};
