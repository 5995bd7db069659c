// Google Takeout has most things twice: in Fitbit's own files, and in the folders that end in "_GoogleData".
const daily = (file, column, metric, more) => ({
  file,
  has: ['timestamp', column],
  day: 'timestamp',
  values: { [metric]: column },
  ...more,
});
const FAILED_READING = 50;

export const fitbit = {
  name: 'Fitbit',
  tables: [
    {
      file: /(?:^|\/)(?:Profile|user_profile)\.csv$/,
      has: ['timezone', 'display_name, fitbit_id'],
      zoneIn: 'timezone',
    },
    {
      file: /(?:^|\/)steps-\d{4}-.*\.json$/,
      needsName: true,
      has: ['dateTime', 'value'],
      at: 'dateTime',
      byMinute: true,
      order: 'mdy',
      zone: 'utc',
      values: { steps: 'value' },
    },
    {
      file: /(?:^|\/)steps_\d{4}-.*\.csv$/,
      has: ['timestamp', 'steps', 'data source'],
      at: 'timestamp',
      byMinute: true,
      zone: 'utc',
      cutAtUtcMonths: true,
      device: 'data source',
      lesserDevices: /mobiletrack|phone|health connect|health ?kit|\bapp\b/i,
      values: { steps: 'steps' },
    },
    {
      file: /(?:^|\/)sleep-\d{4}-.*\.json$/,
      has: ['dateOfSleep', 'minutesAsleep'],
      from: 'startTime',
      to: 'endTime',
      minor: (cell) => cell('mainSleep, isMainSleep') === 'false',
      values: { sleep: 'minutesAsleep' },
    },
    {
      file: /(?:^|\/)UserSleeps_.*\.csv$/,
      has: ['minutes_asleep', 'sleep_start', 'sleep_end', 'end_utc_offset'],
      from: 'sleep_start',
      to: 'sleep_end',
      offset: 'end_utc_offset',
      prefer: (cell) => /\d+$/.exec(cell('algorithm_version'))?.[0],
      values: { sleep: 'minutes_asleep' },
    },
    {
      file: /(?:^|\/)resting_heart_rate-.*\.json$/,
      has: ['dateTime', 'value.date', 'value.error'],
      day: 'dateTime',
      order: 'mdy',
      values: { restingHr: 'value.value' },
    },
    {
      file: /(?:^|\/)demographic_vo2_max-.*\.json$/,
      has: ['dateTime', 'value.filteredDemographicVO2Max, value.demographicVO2Max'],
      day: 'dateTime',
      order: 'mdy',
      values: { vo2max: 'value.filteredDemographicVO2Max, value.demographicVO2Max' },
    },
    daily(/Daily Heart Rate Variability Summary.*\.csv$/, 'rmssd', 'hrv', { has: ['timestamp', 'rmssd', 'nremhr'] }),
    daily(/Daily SpO2.*\.csv$/, 'average_value', 'spo2', { has: ['timestamp', 'average_value', 'lower_bound'] }),
    daily(/daily_resting_heart_rate[^/]*\.csv$/, 'beats per minute', 'restingHr', { needsName: true }),
    daily(/daily_heart_rate_variability[^/]*\.csv$/, 'average heart rate variability milliseconds', 'hrv'),
    daily(/daily_oxygen_saturation[^/]*\.csv$/, 'average percentage', 'spo2', {
      has: ['timestamp', 'average percentage', 'lower bound percentage'],
    }),
    daily(/daily_vo2_max[^/]*\.csv$/, 'daily vo2 max value', 'vo2max'),
    daily(/sleep_score\.csv$/, 'resting_heart_rate', 'restingHr', {
      has: ['timestamp', 'sleep_log_entry_id', 'resting_heart_rate'],
      zone: 'local',
      onlyAlone: true,
    }),
    {
      has: ['timestamp', 'oxygen saturation percentage'],
      at: 'timestamp',
      zone: 'utc',
      values: { spo2: { column: 'oxygen saturation percentage', missing: FAILED_READING } },
    },
    {
      file: /Minute SpO2.*\.csv$/,
      needsName: true,
      onlyAlone: true,
      has: ['timestamp', 'value'],
      at: 'timestamp',
      zone: 'utc',
      values: { spo2: { column: 'value', missing: FAILED_READING } },
    },
    // Scores and stages of sleep, once for each algorithm.
    { has: ['sleep_id', 'sleep_score_id, sleep_stage_id'], unused: true },
    // The export of the old website.
    {
      has: [
        `minutes sedentary, minutes lightly active, number of awakenings, minutes rem sleep, minutes awake,
          minutos de actividad ligera, minuten mit leichter aktivität`,
      ],
      sheet: { calories: 'burned', rows: 'night' },
    },
  ],
};
