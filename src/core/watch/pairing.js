export const PAIRING_CODE_GROUPS = 2;
export const PAIRING_CODE_MS = 10 * 60_000;

/** What the phone sees of an account without a watch. */
export const NO_WATCH = { status: 'unpaired', changedAt: null };

/** A typed code without its spaces and dashes, in capitals. */
const bareCode = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase();

export const isWholeCode = (typed) => bareCode(typed).length === PAIRING_CODE_GROUPS * 4;
