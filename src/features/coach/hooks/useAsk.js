import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { localDay } from '#src/core/days.js';
import { BackendError } from '#src/services/backend/BackendError.js';
import { useAccount, useFormat } from '#src/shared/hooks/index.js';
import { newId } from '#src/storage/newId.js';

/**
 * `ask({ question, topic?, query? })` resolves to whether it was answered. `pending` is the question on its way, and
 * `cancel()` gives it up. A question whose reply got lost is `answeredLate` once a sync brings it into `exchanges`.
 */
export function useAsk(exchanges) {
  const { backend, store, sync } = useAccount();
  const { t, i18n } = useTranslation();
  const { units } = useFormat();
  const [{ pending, unanswered, failure }, setState] = useState({});
  const running = useRef(null);
  const isInThread = (request) => Boolean(request && exchanges?.some(({ id }) => id === request.id));
  const [answeredLate, setAnsweredLate] = useState();
  if (isInThread(unanswered)) {
    setAnsweredLate(unanswered);
    setState({});
  }

  async function deliver(request, signal) {
    // The server answers from its own copy, so that has to be current.
    const { problem } = await sync.run();
    if (problem) throw new BackendError(problem);
    if (signal.aborted) return;
    const body = { ...request, today: localDay(), language: i18n.language, units };
    const { records } = await backend.askCoach(body, signal).catch(async (error) => {
      // Only the reply may have got lost.
      await sync.run();
      throw error;
    });
    await store.settle([], { won: records, refused: [] });
  }

  async function ask(asked) {
    if (running.current) return false;
    // Under the same id, a question that did reach the server is not stored twice.
    const request = { ...asked, id: unanswered?.question === asked.question ? unanswered.id : newId() };
    running.current = new AbortController();
    const { signal } = running.current;
    const cancelled = new Promise((resolve) =>
      signal.addEventListener('abort', () => resolve({ unanswered: request })),
    );
    setState({ pending: request });
    const delivered = deliver(request, signal).then(
      () => ({}),
      (error) => ({ unanswered: request, failure: error }),
    );
    const outcome = await Promise.race([cancelled, delivered]);
    running.current = null;
    setState(outcome);
    if (!outcome.unanswered) AccessibilityInfo.announceForAccessibility(t('coach.answered'));
    return !outcome.unanswered;
  }

  return {
    ask,
    cancel: () => running.current?.abort(),
    pending: isInThread(pending) ? null : pending,
    isBusy: Boolean(pending),
    failure,
    answeredLate,
  };
}
