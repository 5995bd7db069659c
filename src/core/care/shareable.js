import { METRIC_NAMES } from '../metrics.js';

/** What a member can share. The score and the alert are choices of their own, because they reveal other metrics. */
export const SHAREABLE = ['score', 'alert', ...METRIC_NAMES];

export const INVITE_DAYS = 7;
export const ALIAS_LENGTH = 60;
export const PASTED_LENGTH = 2000;
export const SHOWN_DAYS = 30;
export const ALERT = { under: 40, days: 3 };

/** The code in what was typed or pasted, be it the code, its link or the whole message, as bare capitals. */
export function readInviteCode(text) {
  const plain = text.normalize('NFKC').toUpperCase();
  const linked = /[/:]INVITE\/([A-Z\d-]+)/.exec(plain)?.[1];
  return (linked ?? plain).replace(/[^A-Z\d]/g, '');
}
