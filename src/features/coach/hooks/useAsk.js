import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { localDay } from '../../../core/days.js';
import { BackendError } from '../../../services/backend/BackendError.js';
import { useAccount, useFormat } from '../../../shared/hooks/index.js';
import { newId } from '../../../storage/newId.js';

/** `ask({ question, topic? })` resolves to whether it was answered. `pending` is the question on its way. */
export function useAsk() {
  const { backend, store, sync } = useAccount();
  const { t, i18n } = useTranslation();
  const { units } = useFormat();
  const [{ pending, failure }, setState] = useState({});
  const running = useRef(null);
  const unanswered = useRef(null);

  async function deliver(request) {
    // The server answers from its own copy, so that has to be current.
    const { problem } = await sync.run();
    if (problem) throw new BackendError(problem);
    const { records } = await backend.askCoach({ ...request, today: localDay(), language: i18n.language, units });
    await store.settle([], { won: records, refused: [] });
  }

  async function attempt(asked) {
    // The server may have stored a question whose answer got lost. Under the same id it is not stored twice.
    const request = { ...asked, id: unanswered.current?.question === asked.question ? unanswered.current.id : newId() };
    unanswered.current = request;
    setState({ pending: request });
    try {
      await deliver(request);
      unanswered.current = null;
      setState({});
      AccessibilityInfo.announceForAccessibility(t('coach.answered'));
      return true;
    } catch (error) {
      setState({ failure: error });
      sync.run();
      return false;
    }
  }

  const ask = (asked) => (running.current ??= attempt(asked).finally(() => (running.current = null)));
  return { ask, pending, failure };
}
