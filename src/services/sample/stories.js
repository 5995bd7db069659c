// The sample's experiments. Only their days are made up, each by its distance from the day that the sample was made on:
// the results are worked out as anyone's are, and come out the same whenever it is opened.
import { daySpan, daysFrom, shiftDay } from '#src/core/days.js';
import { planCoinFlips } from '#src/core/experiments/coinFlips.js';
import { daysOnSide, designOf } from '#src/core/experiments/design.js';
import { PRESETS } from '#src/core/metrics.js';
import { dayValueWrite, presetWrite } from '#src/core/outcomes.js';
import { answerWrite } from '#src/core/records/dayNotes.js';
import { bell } from './fixtureHealthStore.js';

export const SAMPLE_HISTORY_DAYS = 150;

const RATING = PRESETS.sleepQuality;
const USUAL_RATING = 3.1;
const RATING_SPREAD = 0.7;
const RATING_SEED = 9000;
const ANSWERS = ['kept', 'kept', 'kept', 'partly', 'kept', 'kept', 'missed', ...Array(7).fill('kept')];

// `share` is the habit's real effect, and a round with a `seed` is a coin-flip round.
const STORIES = [
  { starter: 'slowBreathing', metric: 'hrv', share: 0.06, rounds: [{ start: -136 }], decision: 'unsure' },
  {
    starter: 'noScreensInBed',
    metric: RATING,
    direction: 'up',
    share: 0.2,
    rounds: [{ start: -108 }, { start: -93, seed: 1 }],
    decision: 'keeping',
  },
  { starter: 'lunchWalk', metric: 'steps', share: 0.35, rounds: [{ start: -38 }], decision: 'keeping' },
  { starter: 'noLateCaffeine', metric: 'sleep', share: 0.06, rounds: [{ start: -8 }] },
];

const seriesIdOf = ({ starter }) => `sample-${starter}`;

function plansOf({ rounds }, madeOn) {
  return rounds.map(({ start, seed }) => {
    const startDate = shiftDay(madeOn, start);
    return { startDate, ...(seed && { seed, habitDays: planCoinFlips({ startDate, seed }), lag: 0 }) };
  });
}

/** What the habits do to the made-up days, as `createFixtureHealthStore` takes it. */
export const sampleHabits = (madeOn) =>
  STORIES.map((story) => ({
    metric: story.metric,
    share: story.share,
    days: plansOf(story, madeOn).flatMap((plan) => daysOnSide(designOf(plan), 'habit').map(({ date }) => date)),
  }));

function ratingWrites(madeOn) {
  const { days, share } = sampleHabits(madeOn).find(({ metric }) => metric === RATING);
  return daySpan(shiftDay(madeOn, -SAMPLE_HISTORY_DAYS), shiftDay(madeOn, -1)).map((date) => {
    const level = USUAL_RATING * (days.includes(date) ? 1 + share : 1);
    const felt = Math.round(level + RATING_SPREAD * bell(daysFrom(madeOn, date) + RATING_SEED));
    return dayValueWrite({ metric: RATING, date, value: Math.min(5, Math.max(1, felt)) });
  });
}

function roundWrites(story, { madeOn, t }) {
  const { starter, metric: targetMetric, direction } = story;
  const habit = t(`experiments.starters.${starter}`);
  return plansOf(story, madeOn).flatMap((plan, index) => {
    const seriesId = index > 0 ? seriesIdOf(story) : undefined;
    const id = seriesId ? `${seriesId}-${index + 1}` : seriesIdOf(story);
    const data = {
      habit,
      starter,
      targetMetric,
      direction,
      ...plan,
      createdOn: plan.startDate,
      status: 'active',
      seriesId,
    };
    const checkIns = designOf(plan)
      .days.filter(({ date }) => date >= plan.startDate && date < madeOn)
      .map(({ date }, day) => answerWrite(id, date, ANSWERS[day % ANSWERS.length]));
    return [{ type: 'experiment', id, data }, ...checkIns];
  });
}

function decisionWrites(story, { t }) {
  const [id, note] = [seriesIdOf(story), t(`results.sampleNotes.${story.starter}`)];
  return [
    { type: 'decision', id, data: { decision: story.decision } },
    { type: 'decisionNote', id, data: { note } },
  ];
}

/** The experiments with their check-ins, ratings and decisions. */
export const storyWrites = (sample) => [
  presetWrite(RATING),
  ...ratingWrites(sample.madeOn),
  ...STORIES.flatMap((story) => roundWrites(story, sample)),
  ...STORIES.filter(({ decision }) => decision).flatMap((story) => decisionWrites(story, sample)),
];
