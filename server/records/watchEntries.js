// The records that a watch's token may write. It cannot change, delete or read back any other.
const isWatchEntry = ({ type, data, deleted }) =>
  !deleted &&
  data.source === 'watch' &&
  (type === 'workout' || type === 'mindfulSession' || (type === 'intakeLog' && data.kind === 'water'));

/** A tombstone remembers that it was the watch's, so that the watch's retry of a deleted entry is not an error. */
export const belongsToWatch = (record, stored) => (record.deleted ? Boolean(stored?.ofWatch) : isWatchEntry(record));

const undoesOwnWater = ({ type, deleted }, stored) => deleted && type === 'intakeLog' && Boolean(stored?.ofWatch);

export const watchMayWrite = (write, stored) =>
  undoesOwnWater(write, stored) || (isWatchEntry(write) && (!stored || stored.ofWatch));
