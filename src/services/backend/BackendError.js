/** `code` is the server's own, or 'unreachable' when it gave no answer. The app shows `errors.<code>`. */
export class BackendError extends Error {
  constructor(code, { status = 0, message = code } = {}) {
    super(message);
    this.code = code;
    this.status = status;
  }
}
