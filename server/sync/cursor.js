// A cursor is a number in the account's sequence, joined with the random mark of the commit that used that number.
// After a restore from backup the numbers are used again with other marks, so a device's cursor gives the restore
// away even when other devices have written past it.
import { randomInt } from 'node:crypto';

const MARKS = 2 ** 21;

export const newMark = () => randomInt(MARKS);

export const toCursor = ({ seq, mark }) => seq * MARKS + mark;

export const fromCursor = (cursor) => ({ seq: Math.floor(cursor / MARKS), mark: cursor % MARKS });
