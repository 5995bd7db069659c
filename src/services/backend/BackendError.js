/**
 * What every call of a backend rejects with.
 * @property {string} code the server's own, or 'unreachable' when it gave no answer. The app shows `errors.<code>`
 * @property {number} status of the HTTP reply, or 0 without one
 */
export class BackendError extends Error {
  constructor(code, { status = 0, message = code } = {}) {
    super(message);
    this.code = code;
    this.status = status;
  }
}
