const OWN_MACHINE = /^(.*\.)?localhost$|^127\.[\d.]+$|^0\.0\.0\.0$|^\[::1?\]$/;
// Private ranges, those of VPNs such as Tailscale, and names that only a home router knows.
const HOME_NETWORK = [
  /^(10|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+)+$/,
  /^\[f[cde]/,
  /^[^.:]+$|\.(local|lan|internal|home\.arpa|fritz\.box)$/,
];

/** What is wrong with a server's address for a phone that posts to it: 'unreachable', 'unencrypted' or null. */
export function addressProblem(address) {
  const { protocol, hostname } = new URL(address);
  if (OWN_MACHINE.test(hostname)) return 'unreachable';
  return protocol === 'http:' && !HOME_NETWORK.some((pattern) => pattern.test(hostname)) ? 'unencrypted' : null;
}
