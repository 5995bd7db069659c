// An account's worth of writes that uses every type of record, most optional fields and awkward text.
import { FIRST_DAY } from '#src/core/days.js';
import { STARTING_GOALS } from '#src/core/goals.js';
import { planCoinFlips } from '#src/core/index.js';
import { editWrite } from '#src/core/records/edits.js';
import { dayValueId, experimentDayId, sampleId, sleepRecordId } from '#src/core/records/ids.js';
import { TODAY_CARDS } from '#src/core/records/limits.js';
import { drink } from '../support/device.js';
import { daysScoring85, session, walkExperiment } from '../support/history.js';

export const DAY = '2026-03-20';
export const MOMENT = `${DAY}T12:00:00.000Z`;

const START = '2026-03-02';
const WAIST = 'number-day-waist';
const AWKWARD = 'Żurek, 味噌汁 🍜 "quoted"\n=1+1';

const [experiment, ...experimentDays] = walkExperiment(START);
const write = (type, id, data) => ({ type, id, data });
const onExperimentDay = (type, date, more) =>
  write(type, experimentDayId(experiment.id, date), { experimentId: experiment.id, date, ...more });
const settings = { onboarded: true, locale: 'en', units: 'metric', cardOrder: TODAY_CARDS.toReversed() };
const message = (id, more) => write('coachMessage', id, { date: DAY, at: MOMENT, metricsCited: [], ...more });

export const EVERY_RECORD = [
  experiment,
  ...experimentDays,
  write('firstVerdict', experiment.id, { verdict: 'improved', seenOn: DAY }),
  onExperimentDay('checkIn', START, { answer: 'partly', note: AWKWARD }),
  onExperimentDay('setAside', '2026-03-04', { reason: 'ill' }),
  write('experiment', 'given-up', {
    habit: 'Smaller plates',
    targetMetric: 'calories',
    direction: 'down',
    startDate: '2026-01-05',
    createdOn: '2026-01-04',
    status: 'abandoned',
    abandonedOn: '2026-01-08',
  }),
  ...daysScoring85(DAY, 1),
  write('importRun', 'run', { name: 'export.zip', at: MOMENT, from: DAY, to: DAY, count: 1 }),
  write('healthSample', dayValueId('hrv', DAY), {
    date: DAY,
    metric: 'hrv',
    value: 48.25,
    source: 'Apple Watch',
    importId: 'run',
    replaced: [{ value: 41, source: 'CSV' }],
  }),
  write('correction', dayValueId('daylight', START), { date: START, metric: 'daylight', value: 0 }),
  write('sleepRecord', sleepRecordId('manual', START), {
    date: START,
    bedtime: '2026-03-02T22:00:00.000Z',
    wake: '2026-03-03T05:30:00.000Z',
    durationMin: 450,
    source: 'manual',
  }),
  onExperimentDay('dayNote', '2026-03-03', { note: AWKWARD }),
  editWrite({ type: 'experiment', id: 'given-up' }, 'habit', { habit: 'Smaller plates at dinner' }),
  write('decision', experiment.id, { decision: 'keeping' }),
  write('decisionNote', experiment.id, { note: AWKWARD }),
  write('experiment', 'flips', {
    habit: 'Tea in place of coffee',
    targetMetric: WAIST,
    direction: 'down',
    startDate: '2026-06-01',
    createdOn: DAY,
    status: 'active',
    habitDays: planCoinFlips({ startDate: '2026-06-01', seed: 1 }),
    lag: 1,
    seed: 1,
  }),
  write('goals', '2026-04-01_steps', { from: '2026-04-01', steps: 9000 }),
  write('healthSample', sampleId('spo2', START, 'run'), {
    date: START,
    metric: 'spo2',
    value: 97,
    source: 'Ring',
    importId: 'run',
    layer: 1,
  }),
  write('outcome', WAIST, { name: 'Waist', unitName: 'cm', better: 'down' }),
  write('outcomeValue', dayValueId(WAIST, DAY), { date: DAY, metric: WAIST, value: 91.5 }),
  write('outcomeSample', dayValueId(WAIST, START), { date: START, metric: WAIST, value: 92, source: 'CSV' }),
  drink('kept', 330, START),
  { ...drink('undone', 250, START), deleted: true },
  write('meal', 'lunch', {
    date: START,
    eatenAt: `${START}T11:30:00.000Z`,
    inputType: 'voice',
    transcript: AWKWARD,
    items: [
      { name: 'Soup', grams: 350, kcal: 240, proteinG: 9.5, carbsG: 30, fatG: 8, sugarG: 4 },
      { name: 'Bread', kcal: 120 },
    ],
    status: 'approved',
  }),
  session('workout', START, 25, { kind: 'walk' }),
  session('mindfulSession', START, 3),
  message('question', { role: 'user', text: 'Will it rain?' }),
  message('answer', { role: 'coach', text: '', by: 'built_in', facts: [{ kind: 'cannot_answer' }] }),
  write('goals', FIRST_DAY, { from: FIRST_DAY, ...STARTING_GOALS }),
  ...Object.entries(settings).map(([name, value]) => write('setting', name, { [name]: value })),
];
