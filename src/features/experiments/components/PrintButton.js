import { useState } from 'react';
import { roundsOf } from '../../../core/experiments/assess.js';
import { assessHabit, spanOfRounds } from '../../../core/experiments/habits.js';
import { printPage } from '../../../services/files/print';
import { Button } from '../../../shared/components/index.js';
import { useAccount, useAttempt, useRecordsOf, useToday } from '../../../shared/hooks/index.js';
import { useWords } from '../hooks/useWords.js';
import { habitSection, wholePage } from '../paper/page.js';

const letTapsThrough = () => new Promise((resolve) => setTimeout(resolve));

/** Prints the `rows` of What works for me: `{ experiment, group, note }`. */
export function PrintButton({ rows }) {
  const words = useWords();
  const today = useToday();
  const attempt = useAttempt();
  const { store, account } = useAccount();
  const experiments = useRecordsOf('experiment');
  const [busy, setBusy] = useState(false);

  async function makePage() {
    const sections = [];
    for (const { experiment, group, note } of rows) {
      await letTapsThrough();
      const rounds = roundsOf(experiment, experiments);
      const records = await store.read(spanOfRounds(rounds).months);
      const habit = assessHabit({ experiments: rounds, records, today });
      if (habit.result) sections.push(habitSection(words, { habit, decision: group, note, experiments, today }));
    }
    return wholePage(words, { sections, today, sample: account.sample });
  }

  async function print() {
    setBusy(true);
    await attempt(async () => printPage(await makePage()));
    setBusy(false);
  }
  return <Button icon="file" label={words.t('results.works.print')} busy={busy} onPress={print} />;
}
