const PASSING = ['unreachable', 'busy'];

/**
 * `code` is `unreachable` or `busy`, which may pass (`isPassing`), or `timeout`, `refused`, `bad_reply`
 * or `cut_off`, for a reply that ran out of tokens.
 * It holds nothing that the model or the user said, so it is safe to log.
 */
export class ModelError extends Error {
  name = 'ModelError';

  constructor(code, status) {
    super(`The model call failed: ${code}`);
    Object.assign(this, { code, status, isPassing: PASSING.includes(code) });
  }
}
