// The coach's turn, for the server and its in-memory fake alike.
import { experimentFacts } from './experimentFacts.js';
import { numberFacts } from './numberFacts.js';
import { ANSWER_SUFFIX } from './thread.js';
import { understand } from './understand.js';

/** The metrics that facts draw on. The score draws on its components. */
export const metricsIn = (facts) => [
  ...new Set(
    facts.flatMap(({ subject, losses = [] }) => [subject ?? [], ...losses.map(({ metric }) => metric)].flat()),
  ),
];

const builtIn = (facts) => ({ by: 'built_in', text: '', facts, metricsCited: metricsIn(facts) });
const remark = (kind) => builtIn([{ kind }]);

async function gather(asked, source) {
  const experiments = asked.about === 'experiments' ? await experimentFacts(asked, source) : [];
  return experiments.length > 0 || asked.has('experiment') ? experiments : numberFacts(asked, source);
}

function answerAlone(asked, facts) {
  if (!asked.answerable) return remark('cannot_answer');
  if (asked.about === 'numbers' || facts[0]?.kind === 'experiment') return builtIn(facts);
  return remark(asked.has('experiment') && asked.unknown.length === 0 ? 'no_experiment' : 'cannot_answer');
}

async function answer(request, { read, consult }) {
  const asked = understand(request);
  if (asked.care) return remark(asked.care);
  const source = { read, today: request.today };
  const exact = await gather(asked, source);
  if (!consult) return answerAlone(asked, exact);

  // A model can read the words that the built-in coach does not know, so they need not be part of a habit.
  const facts = exact.length > 0 ? exact : await gather({ ...asked, unknown: [] }, source);
  const reply = await consult(request, facts);
  if (!reply) return { ...answerAlone(asked, exact), modelFailed: true };
  if (reply.care) return remark(reply.care);
  // Whatever the model says of an experiment, its verdict and how sure it is stand beside that.
  const verdicts = facts.filter(({ kind }) => kind === 'experiment');
  const metricsCited = metricsIn(facts).filter(
    (name) => reply.metricsCited.includes(name) || metricsIn(verdicts).includes(name),
  );
  return { by: 'model', text: reply.text, facts: verdicts, metricsCited };
}

/**
 * The question and its answer, as writes of two coachMessage records. `read({ types, from?, to? })` gives the
 * account's records. `consult(request, facts)` asks a model, and gives `{ text, metricsCited, care? }` or null.
 */
export async function converse(request, { read, consult, now }) {
  const { id, question, topic, today: date } = request;
  const reply = await answer(request, { read, consult });
  const at = new Date(now()).toISOString();
  const message = (messageId, data) => ({
    type: 'coachMessage',
    id: messageId,
    updatedAt: at,
    data: { date, at, ...data },
  });
  return [
    message(id, { role: 'user', text: question, topic, metricsCited: [] }),
    message(id + ANSWER_SUFFIX, { role: 'coach', ...reply }),
  ];
}

/** The reply of the API, from the two records as they were stored. */
export function replyOf(records) {
  const { text, metricsCited, facts, by } = records[1].data;
  return { text, metricsCited, facts, by, records };
}
