// Made-up exports in each maker's layout, with the traps of that layout, and the days that they hold.
import { lines } from './readText.js';

const json = JSON.stringify;
const [EVE, DAY, NEXT] = ['2026-03-09', '2026-03-10', '2026-03-11'];

const FITBIT = 'Takeout/Fitbit/';
const fitbitSleep = (startTime, endTime, minutesAsleep, mainSleep) => ({
  dateOfSleep: endTime.slice(0, 10),
  startTime,
  endTime,
  minutesAsleep,
  mainSleep,
});
const fitbit = {
  timeZone: 'Europe/London',
  files: {
    [`${FITBIT}Global Export Data/steps-${DAY}.json`]: json([
      { dateTime: '03/10/26 16:00:00', value: '100' },
      { dateTime: '03/11/26 00:00:00', value: '120' },
      { dateTime: '03/11/26 09:00:00', value: '0' },
    ]),
    [`${FITBIT}Physical Activity_GoogleData/steps_2026-03-01.csv`]: lines(
      'timestamp,steps,data source',
      '2026-03-10T16:00:00Z,99,Inspire 3',
      '2026-03-11T15:00:00Z,70,MobileTrack',
      '2026-03-11T15:00:00Z,60,Inspire 3',
      '2026-03-11T17:30:00Z,90,MobileTrack',
    ),
    [`${FITBIT}Global Export Data/sleep-${DAY}.json`]: json([
      fitbitSleep(`${EVE}T22:00:00.000`, `${DAY}T02:00:00.000`, 220, true),
      fitbitSleep(`${DAY}T04:30:00.000`, `${DAY}T07:00:00.000`, 140, false),
      fitbitSleep(`${DAY}T13:00:00.000`, `${DAY}T17:00:00.000`, 200, false),
    ]),
    [`${FITBIT}Health Fitness Data_GoogleData/UserSleeps_${DAY}.csv`]: lines(
      'sleep_id,minutes_asleep,sleep_start,end_utc_offset,sleep_end,algorithm_version',
      '1,440,2026-03-11 03:00:00+0000,-05:00,2026-03-11 11:00:00+0000,sleep_session_v1',
      '2,420,2026-03-11 03:40:00+0000,-05:00,2026-03-11 11:30:00+0000,sleep_session_v2',
    ),
    [`${FITBIT}Global Export Data/resting_heart_rate-${DAY}.json`]: json([
      { dateTime: '03/10/26 00:00:00', value: { date: '03/10/26', value: 61.25, error: 7 } },
      { dateTime: '03/11/26 00:00:00', value: { date: null, value: 0, error: 0 } },
    ]),
    [`${FITBIT}Physical Activity_GoogleData/daily_resting_heart_rate.csv`]: lines(
      'timestamp,beats per minute,data source',
      `${NEXT}T00:00:00Z,60,Fitbit App`,
    ),
    [`${FITBIT}Global Export Data/calories-${DAY}.json`]: json([{ dateTime: '03/10/26 00:00:00', value: '1.3' }]),
    [`${FITBIT}Your Profile/Profile.csv`]: lines('id,display_name,timezone', 'X,Robin,America/Chicago'),
  },
  days: {
    [EVE]: { sleep: 360 },
    [DAY]: { steps: 220, sleep: 420, restingHr: 61.25 },
    [NEXT]: { steps: 150, restingHr: 60 },
  },
};

const samsungTable = (name, header, ...rows) => ({
  [`samsunghealth_robin/com.samsung.${name}.20260320101500.csv`]: lines(
    `\ufeffcom.samsung.${name},6290,4`,
    header,
    ...rows.map((row) => `${row},`),
  ),
});
const samsungSleep = ['start_time', 'end_time', 'time_offset'].map((name) => `com.samsung.health.sleep.${name}`);
const samsung = {
  files: {
    ...samsungTable(
      'shealth.tracker.pedometer_day_summary',
      'step_count,update_time,source_info,datauuid,day_time',
      `7100,2026-03-14 08:00:00.000,,a,${Date.parse(DAY)}`,
      `6900,2026-03-14 08:00:00.000,m.json,b,${Date.parse(DAY)}`,
      `3000,2026-03-14 08:00:00.000,,c,${Date.parse(NEXT)}`,
    ),
    ...samsungTable('shealth.activity.day_summary', 'step_count,datauuid,day_time', `6950,d,${DAY} 00:00:00.000`),
    ...samsungTable(
      'shealth.sleep',
      `combined_id,sleep_duration,${samsungSleep}`,
      `n,200,${EVE} 14:00:00.000,${EVE} 17:20:00.000,UTC+0900`,
      `n,170,${EVE} 20:30:00.000,${EVE} 23:20:00.000,UTC+0900`,
      `,,${DAY} 14:00:00.000,${DAY} 21:30:00.000,UTC+0900`,
    ),
    ...samsungTable(
      'health.water_intake',
      'start_time,amount,time_offset,datauuid',
      `${EVE} 16:00:00.000,250.0,UTC+0900,e`,
      `${EVE} 16:00:00.000,250.0,UTC+0900,f`,
    ),
    ...samsungTable('shealth.calories_burned.details', 'active_calorie,datauuid,day_time', `500,g,${Date.parse(DAY)}`),
  },
  days: { [EVE]: { sleep: 370 }, [DAY]: { steps: 6900, sleep: 450, water: 500 }, [NEXT]: { steps: 3000 } },
};

const garmin = {
  files: {
    'DI_CONNECT/A/UDSFile_2026.json': json([
      {
        calendarDate: DAY,
        totalSteps: 8100,
        restingHeartRate: 55,
        currentDayRestingHeartRate: 51,
        hydration: { valueInML: 0 },
      },
      { calendarDate: { date: 'Mar 11, 2026 12:00:00 AM' }, totalSteps: 4000, hydration: { valueInML: 750 } },
    ]),
    'DI_CONNECT/W/2026_1_sleepData.json': json([
      { retro: false },
      {
        calendarDate: DAY,
        deepSleepSeconds: 3600,
        lightSleepSeconds: 15_000,
        remSleepSeconds: 6000,
        awakeSleepSeconds: 900,
      },
      { calendarDate: NEXT, sleepWindowConfirmationType: 'UNCONFIRMED' },
    ]),
    'DI_CONNECT/W/2026_1_healthStatusData.json': json([
      {
        calendarDate: DAY,
        metrics: [
          { type: 'HR', value: 50 },
          { type: 'HRV', value: 62 },
        ],
      },
    ]),
    'DI_CONNECT/M/MetricsMaxMetData_1.json': json([
      { calendarDate: NEXT, sport: 'RUNNING', vo2MaxValue: 46 },
      { calendarDate: NEXT, sport: 'CYCLING', vo2MaxValue: 49 },
    ]),
  },
  days: {
    [EVE]: { sleep: 410 },
    [DAY]: { steps: 8100, restingHr: 51, hrv: 62 },
    [NEXT]: { steps: 4000, water: 750, vo2max: 46 },
  },
};

const FIT = 'Takeout/Fit/Tägliche Aktivitätswerte/';
const googleFit = {
  files: {
    [`${FIT}${DAY}.csv`]: lines('Beginn,Ende,Kardiopunkte,Schrittzahl', '08:00:00.000+01:00,08:15:00.000+01:00,2,900'),
    [`${FIT}Tägliche Aktivitätswerte.csv`]: lines(
      'Datum,Kalorien (kcal),Kardiopunkte,Schrittzahl',
      `${DAY},2200.5,9,7700`,
    ),
  },
  days: { [DAY]: { steps: 7700 } },
};

const whoop = {
  files: {
    'sleeps.csv': lines(
      'Cycle start time,Sleep onset,Wake onset,Asleep duration (min),Nap',
      `${EVE} 23:00:00,${EVE} 23:00:00,${DAY} 06:30:00,415,false`,
      `${EVE} 23:00:00,${DAY} 08:00:00,${DAY} 08:40:00,35,true`,
    ),
    'physiological_cycles.csv': lines(
      'Cycle start time,Cycle end time,Recovery score %,Resting heart rate (bpm),Energy burned (cal),Sleep onset,Wake onset,Asleep duration (min)',
      `${EVE} 23:00:00,${NEXT} 00:10:00,71,49,2300,${EVE} 23:00:00,${DAY} 06:30:00,415`,
    ),
    'workouts.csv': lines(
      'Cycle start time,Workout start time,Energy burned (cal)',
      `${EVE} 23:00:00,${DAY} 18:00:00,380`,
    ),
  },
  days: { [EVE]: { sleep: 415 }, [DAY]: { restingHr: 49 } },
};

const withings = {
  files: {
    'aggregates_distance.csv': lines('date,value', `${DAY},5400.2`),
    'aggregates_steps.csv': lines('date,value', `${DAY},7200`),
    'sleep.csv': lines(
      'from,to,"light (s)","deep (s)","rem (s)","awake (s)"',
      `${EVE}T23:00:00+08:00,${DAY}T06:40:00+08:00,15000,6000,4200,2400`,
    ),
  },
  days: { [EVE]: { sleep: 420 }, [DAY]: { steps: 7200 } },
};

const zepp = {
  timeZone: 'Asia/Kolkata',
  files: {
    'ACTIVITY/ACTIVITY_1774000000000.csv': lines('date,steps,distance,runDistance,calories', `${DAY},9100,6200,0,240`),
    'ACTIVITY_STAGE/ACTIVITY_STAGE_1774000000000.csv': lines(
      'date,start,stop,distance,calories,steps',
      `${NEXT},09:00,09:30,1500,60,2100`,
    ),
    'SLEEP/SLEEP_1774000000000.csv': lines(
      'date,deepSleepTime,shallowSleepTime,wakeTime,start,stop,REMTime,naps',
      `${DAY},90,250,20,${EVE} 17:30:00+0000,${DAY} 00:30:00+0000,60,"[{"start":"a","end":"b"}]"`,
      `${NEXT},0,0,0,${DAY} 18:30:00+0000,${DAY} 18:30:00+0000,0,`,
    ),
  },
  days: { [EVE]: { sleep: 400 }, [DAY]: { steps: 9100 } },
};

const oura = {
  files: {
    'App Data/sleepmodel.csv': lines(
      'average_heart_rate;average_hrv;bedtime_end;bedtime_start;day;lowest_heart_rate;total_sleep_duration;type',
      `57;48;${DAY}T07:00:00.000+02:00;${EVE}T23:00:00.000+02:00;${DAY};50;26100;long_sleep`,
      `75;20;${EVE}T22:30:00.000+02:00;${EVE}T21:30:00.000+02:00;${DAY};70;3000;rest`,
    ),
    'App Data/dailyspo2.csv': lines('id;day;spo2_percentage', `a;${DAY};"{""average"": 96.5}"`),
    'App Data/dailyreadiness.csv': lines('id;contributors;day;score', `b;"{""resting_heart_rate"": 91}";${DAY};80`),
  },
  days: { [EVE]: { sleep: 435 }, [DAY]: { hrv: 48, restingHr: 50, spo2: 96.5 } },
};

const at = (day, time = '00:00') => `${day} ${time}:00 -0400`;
const autoExportJson = {
  files: {
    'HealthAutoExport.json': json({
      data: {
        metrics: [
          {
            name: 'step_count',
            units: 'count',
            data: [
              { date: at(DAY), qty: 10 },
              { date: at(DAY, '23:00'), qty: 400.4 },
            ],
          },
          { name: 'dietary_energy', units: 'kJ', data: [{ date: at(DAY), qty: 8368 }] },
          { name: 'active_energy', units: 'kcal', data: [{ date: at(DAY), qty: 600 }] },
          {
            name: 'sleep_analysis',
            units: 'hr',
            data: [
              { date: at(DAY), asleep: 0, totalSleep: 7.5, core: 5 },
              { startDate: at(DAY, '23:00'), endDate: at(NEXT, '05:00'), value: 'Core' },
              { startDate: at(NEXT, '05:00'), endDate: at(NEXT, '06:00'), value: 'Awake' },
            ],
          },
        ],
      },
    }),
  },
  days: { [EVE]: { sleep: 450 }, [DAY]: { steps: 410, calories: 2000, sleep: 360 } },
};

const autoExportCsv = {
  files: {
    'HealthAutoExport.csv': lines(
      'Date/Time,Active Energy (kcal),Dietary Water (fl_oz_us),Sleep Analysis [Asleep] (hr),Sleep Analysis [Core] (hr),Sleep Analysis [Deep] (hr),Step Count (steps)',
      `${DAY} 00:00:00,500,10,0,5.5,1.25,6400`,
    ),
  },
  days: { [EVE]: { sleep: 405 }, [DAY]: { steps: 6400, water: 295.735 } },
};

const miRow = (steps, updated) =>
  `1,default,daily_report,steps,${Date.parse(DAY) / 1000},"{""steps"": ${steps}}",${updated}`;
const miFitness = {
  timeZone: 'America/Lima',
  files: {
    'hlth_center_aggregated_fitness_data.csv': lines(
      'Uid,Sid,Tag,Key,Time,Value,UpdateTime',
      miRow(6100, 9),
      miRow(6400, 5),
    ),
  },
  days: { [DAY]: { steps: 6100 } },
};

const sleepCycle = {
  files: {
    'sleepdata.csv': lines(
      'Start;End;Sleep Quality;Steps;Time in bed (seconds);Time asleep (seconds)',
      `${EVE} 22:00:00;${EVE} 23:30:00;70%;8800;5400.0;4800.0`,
      `${EVE} 23:40:00;${DAY} 06:00:00;70%;8800;22800.0;21000.0`,
    ),
  },
  days: { [EVE]: { sleep: 430 } },
};

const sleepAsAndroid = {
  files: {
    'sleep-export.csv': lines(
      'Id,Tz,From,To,Hours,LenAdjust,"1:00"',
      '"1","Europe/Oslo","10. 03. 2026 23:00","11. 03. 2026 7:00","8.000","-1","0.2"',
      'Id,Tz,From,To,Hours,LenAdjust,"1:00","3:00"',
      '"2","Europe/Oslo","09. 03. 2026 23:00","10. 03. 2026 6:30","7.500","-20","0.2","0.4"',
      ',,,,,,"0.1","0.1"',
    ),
  },
  days: { [EVE]: { sleep: 430 }, [DAY]: { sleep: 480 } },
};

const helping = `${DAY},8:00 AM,Egg,1 large,78,0.5`;
const cronometer = {
  files: { 'servings.csv': lines('Day,Time,Food Name,Amount,Energy (kcal),Sugars (g)', helping, helping) },
  days: { [DAY]: { calories: 156, sugar: 1 } },
};

/** `[source, { files, days, timeZone? }]`. */
export const MAKER_EXPORTS = [
  ['Fitbit', fitbit],
  ['Samsung Health', samsung],
  ['Garmin', garmin],
  ['Google Fit', googleFit],
  ['Whoop', whoop],
  ['Withings', withings],
  ['Zepp', zepp],
  ['Oura', oura],
  ['Apple Health', autoExportJson],
  ['Apple Health', autoExportCsv],
  ['Mi Fitness', miFitness],
  ['Sleep Cycle', sleepCycle],
  ['Sleep as Android', sleepAsAndroid],
  ['Cronometer', cronometer],
];

export const exportOf = (source) => MAKER_EXPORTS.find(([name]) => name === source)[1];

/** The files of an export as they are picked after unzipping: without their folders. */
export const unzipped = (files) =>
  Object.fromEntries(Object.entries(files).map(([path, text]) => [path.split('/').at(-1), text]));
