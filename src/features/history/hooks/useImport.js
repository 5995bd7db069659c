// The steps of an import: choose → reading → preview → done. Only `confirm` saves anything.
import { useEffect, useRef, useState } from 'react';
import { localDay } from '#src/core/days.js';
import { inUseWrites } from '#src/core/outcomes.js';
import { importEffects, withoutEffects } from '#src/core/records/importEffects.js';
import { erasePickedFiles, pickFiles } from '#src/services/files/files.js';
import { createFileHealthStore } from '#src/services/health/healthStore.js';
import { planImport } from '#src/services/health/takeIn.js';
import { deviceTimeZone } from '#src/services/locale/deviceLocale.js';
import { useAccount, useAttempt, useFormat, useMetricTable, useOutcomes } from '#src/shared/hooks/index.js';
import { estimateTimeLeft } from '../timeLeft.js';

const START = { step: 'choose' };

const nameOf = ([first, ...others]) => (others.length > 0 ? `${first.name} +${others.length}` : first.name);

// `readOn` is the day of the read, whose totals stay unfinished even if the preview is left open past midnight.
async function planDays(store, { name, history, readOn }, days = history.days) {
  const dates = Object.keys(days).sort();
  if (dates.length === 0) return { changes: [], held: [], writes: [] };
  const healthStore = createFileHealthStore({ days, sources: history.sources });
  return planImport({ healthStore, store, from: dates[0], to: dates.at(-1), name, readOn });
}

// An answered question stays on the screen, so that its answer can be changed.
function withEarlier(asked, questions, answers) {
  const current = (earlier) => questions.find(({ key }) => key === earlier.key) ?? (earlier.key in answers && earlier);
  const fresh = questions.filter(({ key }) => !asked.some((earlier) => earlier.key === key));
  return [...asked.map(current).filter(Boolean), ...fresh];
}

export function useImport() {
  const { store } = useAccount();
  const attempt = useAttempt();
  const format = useFormat();
  const table = useMetricTable();
  const outcomes = useOutcomes().map(({ key }) => ({ key, name: format.name(key) }));
  const [state, setState] = useState(START);
  const [device, setDevice] = useState(null);
  const reading = useRef(null);

  function stop() {
    reading.current?.abort();
    erasePickedFiles();
  }
  useEffect(() => stop, []);

  async function read({ files, name, answers, asked }) {
    reading.current?.abort();
    reading.current = new AbortController();
    const { signal } = reading.current;
    const onProgress = estimateTimeLeft(
      (progress) => signal.aborted || setState((before) => ({ ...before, progress })),
    );
    try {
      const { readHistory } = await import('#src/services/files/formats.js');
      const readOn = localDay();
      const history = await readHistory(files, {
        timeZone: deviceTimeZone(),
        today: readOn,
        answers,
        outcomes,
        signal,
        onProgress,
      });
      const found = { files, name, history, readOn, answers, asked: withEarlier(asked, history.questions, answers) };
      const effects = importEffects(await planDays(store, found));
      if (!signal.aborted) setState({ step: 'preview', ...found, effects });
    } catch (failure) {
      if (signal.aborted) return;
      if (failure.code === 'own_export' && files.length === 1) return setState({ step: 'ownExport', file: files[0] });
      stop();
      setState({ ...START, failure });
    }
  }

  async function save(leftOut) {
    const { changes, writes } = await planDays(store, state, withoutEffects(state.history.days, leftOut));
    const metrics = new Set(changes.map(({ data }) => data.metric));
    await store.save([...[...metrics].flatMap((metric) => inUseWrites(metric, table)), ...writes]);
    stop();
    setState({ step: 'done', count: changes.length });
  }

  return {
    ...state,
    device,
    setDevice(chosen) {
      setDevice(chosen);
      setState(START);
    },
    choose: () =>
      attempt(async () => {
        const files = await pickFiles();
        if (files.length === 0) return;
        const name = nameOf(files);
        setState({ step: 'reading', name });
        await read({ files, name, answers: {}, asked: [] });
      }),
    answer(key, value) {
      const answers = { ...state.answers, [key]: value };
      setState({ ...state, answers, busy: true });
      read({ ...state, answers });
    },
    cancel() {
      stop();
      setState(START);
    },
    /** `leftOut` lists the `{ metric, date }` whose present value the user keeps. */
    async confirm(leftOut) {
      setState({ ...state, busy: true });
      if (!(await attempt(() => save(leftOut)))) setState(state);
    },
  };
}
