// The coach's turn, for the server and its in-memory fake alike.
import { habitsAmong } from '../experiments/habits.js';
import { metricTable } from '../outcomes.js';
import { factsFor } from './catalogue.js';
import { offersFor, spell } from './offers.js';
import { ANSWER_SUFFIX } from './thread.js';
import { understand } from './understand.js';

/** The metrics that facts draw on. The score draws on its components. */
function metricsIn(facts) {
  const namesIn = ({ subject = [], losses = [], patterns = [] }) =>
    [subject, losses.map(({ metric }) => metric), patterns.map(({ metrics }) => metrics)].flat(2);
  return [...new Set(facts.flatMap(namesIn))].slice(0, 20);
}

const builtIn = (facts) => ({ by: 'built_in', text: '', facts, metricsCited: metricsIn(facts) });

async function answer(request, account, consult) {
  const { words, queries, care, isComplaint } = understand(
    request.query ? { ...request, question: '' } : request,
    account,
  );
  const remark = (kind) => builtIn([{ kind, offers: offersFor(words, account) }]);
  if (care) return isComplaint ? remark(care) : builtIn([{ kind: care }]);
  if (isComplaint) return remark('complaint');
  if (request.query) queries.push(request.query);

  const noAnswer = () => remark(words.has('experiment') && !account.habits[0] ? 'no_experiment' : 'cannot_answer');
  let facts = await factsFor(queries, account);
  const alone = facts.length > 0 ? builtIn(facts) : noAnswer();
  if (!consult) return alone;

  if (queries.length === 0 || queries.filter(({ id }) => id).length > 1) {
    const choice = await consult('choose', request, { outcomes: account.outcomes, habits: account.habits });
    if (!choice) return { ...alone, modelFailed: true };
    if (choice.care) return builtIn([{ kind: choice.care }]);
    facts = await factsFor(choice.queries, account);
  }
  if (metricsIn(facts).length === 0) return facts.length > 0 ? builtIn(facts) : alone;
  const reply = await consult('answer', request, { outcomes: account.outcomes, facts });
  if (!reply) return { ...alone, modelFailed: true };
  if (reply.care) return builtIn([{ kind: reply.care }]);
  // Whatever the model says of an experiment or a pattern, the app's own account of it stands beside that.
  const beside = facts.filter(({ period }) => !period);
  const metricsCited = metricsIn(facts).filter((name) => [...reply.metricsCited, ...metricsIn(beside)].includes(name));
  return { by: 'model', text: reply.text, facts: beside, metricsCited };
}

/**
 * The question and its answer as `writes` of two coachMessage records, and the answer's `offers` in words.
 * `read({ types, from?, to? })` gives the account's records. `consult(step, request, given)` asks a model to 'choose'
 * `{ queries }` or to 'answer' with `{ text, metricsCited }`; either may give `{ care }`, or null on failure.
 */
export async function converse(request, { read, consult, now }) {
  const { id, question, topic, today, language } = request;
  const experiments = await read({ types: ['experiment'] });
  const outcomes = Object.values(metricTable(await read({ types: ['outcome'] }))).filter(({ own }) => own);
  const account = { today, read, experiments, outcomes, habits: habitsAmong(experiments, today) };
  const reply = await answer(request, account, consult);
  const at = new Date(now()).toISOString();
  const message = (messageId, data) => ({
    type: 'coachMessage',
    id: messageId,
    updatedAt: at,
    data: { date: today, at, ...data },
  });
  const writes = [
    message(id, { role: 'user', text: question, topic, metricsCited: [] }),
    message(id + ANSWER_SUFFIX, { role: 'coach', ...reply }),
  ];
  return { writes, offers: reply.facts[0]?.offers?.map((offer) => spell(offer, language, account)) };
}

/** The reply of the API, from the two records as they were stored. */
export function replyOf(records, offers) {
  const { text, metricsCited, facts, by } = records[1].data;
  return { text, metricsCited, facts, by, offers, records };
}
