// Parses a post and works out its days, on a thread of its own. Nothing is written here.
import { readPost } from '#src/core/feed/readPost.js';
import { rebuildDays } from '#src/core/feed/rebuild.js';
import { readRecords } from '../records/read.js';

const SHAPES = 'Expected the JSON of HC Webhook or Health Auto Export, or {"date": "2027-01-09", "steps": 8412}.';

function keptOf(db, userId) {
  const ownDays = db.selectFrom('feed_days').where('user_id', '=', userId);
  return {
    waiting: (day) => ownDays.select(['kind', 'day']).where('waiting', '=', 1).where('day', '<', day).execute(),
    async days(kind, span) {
      const ofKind = ownDays.select('body').where('kind', '=', kind);
      const rows = await (span ? ofKind.where('day', '>=', span.from).where('day', '<=', span.to) : ofKind).execute();
      return rows.map(({ body }) => JSON.parse(body));
    },
    samples: (span) => readRecords(db, userId, { types: ['healthSample'], ...span }),
    async deletedWorkouts() {
      const own = db.selectFrom('records').select('id').where('user_id', '=', userId);
      return (await own.where('type', '=', 'workout').where('deleted', '=', 1).execute()).map(({ id }) => id);
    },
  };
}

function parse(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

/** What to store and to reply, or a `refusal`. */
export default async function readFeedPost(db, { userId, bytes, timeZone, takenAt: takenBefore, now }) {
  const refuse = (message, error = 'invalid_input') => ({ refusal: { error, message } });
  const json = parse(bytes);
  const post = readPost(json, { timeZone, now: Math.floor(now / 1000) });
  if (!post) return refuse(json === undefined ? `The body is not JSON. ${SHAPES}` : SHAPES);
  const { sender, items, problems, isTest = false } = post;
  if (items.length === 0 && problems.length > 0) return refuse(problems.join(' '));

  const takenAt = Math.max(takenBefore, post.takenAt);
  try {
    const { writes, days } = await rebuildDays(items, { timeZone, takenAt, kept: keptOf(db, userId) });
    const rows = days.map((one) => ({
      kind: one.kind,
      day: one.day,
      waiting: one.waiting ? 1 : 0,
      body: JSON.stringify(one),
    }));
    const kinds = [...new Set(items.map(({ kind }) => kind))];
    return { writes, rows, takenAt, receipt: { sender, isTest, kinds, changed: writes.length, skipped: problems } };
  } catch (error) {
    if (!['too_large', 'over_limits'].includes(error.code)) throw error;
    return refuse(error.message, 'too_large');
  }
}
