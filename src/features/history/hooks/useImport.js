// The steps of an import: choose → reading → preview → done. Only `confirm` saves anything.
import { useEffect, useRef, useState } from 'react';
import { localDay } from '../../../core/days.js';
import { pickFile } from '../../../services/files/files';
import { createFileHealthStore } from '../../../services/health/healthStore.js';
import { planImport } from '../../../services/health/takeIn.js';
import { deviceTimeZone } from '../../../services/locale/deviceLocale';
import { isOwnExport } from '../components/OwnExport.js';
import { useAccount, useAttempt } from '../../../shared/hooks/index.js';

const START = { step: 'choose' };

async function saveImport({ store, history, name }) {
  const dates = Object.keys(history.days).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  const { changes, writes } = await planImport({ healthStore: createFileHealthStore(history), store, from, to, name });
  await store.save(writes);
  return changes.length;
}

export function useImport() {
  const { store } = useAccount();
  const attempt = useAttempt();
  const [state, setState] = useState(START);
  const reading = useRef(null);
  useEffect(() => () => reading.current?.abort(), []);

  async function read({ file, answers, asked }) {
    reading.current?.abort();
    reading.current = new AbortController();
    const { signal } = reading.current;
    const onProgress = (progress) => signal.aborted || setState((before) => ({ ...before, progress }));
    try {
      const { readHistory } = await import('../../../services/files/formats.js');
      const history = await readHistory(file, {
        timeZone: deviceTimeZone(),
        today: localDay(),
        answers,
        signal,
        onProgress,
      });
      // An answered question stays on the screen, so that its answer can be changed.
      const fresh = history.questions.filter(({ key }) => !asked.some((question) => question.key === key));
      const stillAsked = asked.filter(
        ({ key }) => key in answers || history.questions.some((question) => question.key === key),
      );
      if (!signal.aborted) setState({ step: 'preview', file, history, answers, asked: [...stillAsked, ...fresh] });
    } catch (failure) {
      if (!signal.aborted) setState({ ...START, failure });
    }
  }

  return {
    ...state,
    choose: () =>
      attempt(async () => {
        const file = await pickFile();
        if (!file) return;
        if (await isOwnExport(file)) return setState({ step: 'ownExport', file });
        setState({ step: 'reading', file, progress: 0 });
        await read({ file, answers: {}, asked: [] });
      }),
    answer(key, value) {
      const answers = { ...state.answers, [key]: value };
      setState({ ...state, answers, busy: true });
      read({ ...state, answers });
    },
    cancel() {
      reading.current?.abort();
      setState(START);
    },
    async confirm() {
      setState({ ...state, busy: true });
      const saved = await attempt(async () => {
        const count = await saveImport({ store, history: state.history, name: state.file.name });
        setState({ step: 'done', count });
      });
      if (!saved) setState(state);
    },
  };
}
