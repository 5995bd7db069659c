import { converse } from '#src/core/coach/answer.js';
import { readRecords } from '../records/read.js';

export default function readAnswer(db, { userId, question, now }, consult) {
  return converse(question, { read: (query) => readRecords(db, userId, query), consult, now: () => now });
}
