// Who measured a sample. A source is `{ label, rank, key }`: `label` is shown, a lower `rank` is trusted more, and
// `key` tells apart the devices or files behind one label.
export const [WATCH, PHONE, OTHER] = [0, 1, 2];

export const APPLE_DEVICES = [
  { label: 'Apple Watch', inName: /apple\s*watch/i },
  { label: 'iPhone', inName: /iphone/i },
];

/** WATCH or PHONE for a name such as "Robin's iPhone", else OTHER. */
export function appleDeviceIn(name) {
  const rank = APPLE_DEVICES.findIndex(({ inName }) => inName.test(name));
  return rank === -1 ? OTHER : rank;
}

export const byTrust = (a, b) => a.rank - b.rank || (a.key < b.key ? -1 : 1);
