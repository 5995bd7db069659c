/** An answer's id is its question's with this ending. */
export const ANSWER_SUFFIX = '.answer';

/** The messages among `records` as `{ id, messages }` for each question with its answer, newest first. */
export function exchangesIn(records) {
  const exchanges = new Map();
  for (const message of records.filter(({ type }) => type === 'coachMessage')) {
    const id = message.id.endsWith(ANSWER_SUFFIX) ? message.id.slice(0, -ANSWER_SUFFIX.length) : message.id;
    if (!exchanges.has(id)) exchanges.set(id, { id, at: Date.parse(message.data.at), messages: [] });
    exchanges.get(id).messages[message.id === id ? 'unshift' : 'push'](message);
  }
  return [...exchanges.values()].sort((a, b) => b.at - a.at);
}
