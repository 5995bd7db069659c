// What the server says about family is held only while its screen is in front, and only while the server confirms it.
// So a member's data is never stored on a carer's device, and cannot outlast the link.
import { useIsFocused } from '@react-navigation/native';
import { useFetched } from '#src/shared/hooks/useFetched.js';

const POLL_MS = 60_000;

/** A refusal is the server's last word. Asking again would only use up the tries that a code has. */
const isRefusal = (error) => error.status >= 400 && error.status < 500 && error.code !== 'unreachable';

export const useCareData = (load) =>
  useFetched(load, { isWanted: useIsFocused(), pollMs: POLL_MS, isFinal: isRefusal });
