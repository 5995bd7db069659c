import { CARE_REFUSALS } from '../../src/core/care/links.js';
import { apiError } from '../http/errors.js';

export function careError(code) {
  const [status, message] = CARE_REFUSALS[code];
  return apiError(status, code, message);
}
