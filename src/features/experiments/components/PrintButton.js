import { roundsOf } from '#src/core/experiments/rounds.js';
import { assessHabit, spanOfRounds } from '#src/core/experiments/habits.js';
import { Pace } from '#src/core/history/Pace.js';
import { printPage } from '#src/services/files/print.js';
import { Button } from '#src/shared/components/index.js';
import { useAccount, useBusyAttempt, useRecordsOf, useToday, useWording } from '#src/shared/hooks/index.js';
import { habitSection, wholePage } from '../paper/page.js';

/** Prints the `rows` of What works for me: `{ experiment, group, note }`. */
export function PrintButton({ rows }) {
  const wording = useWording();
  const today = useToday();
  const { busy, attempt } = useBusyAttempt();
  const { store, account } = useAccount();
  const experiments = useRecordsOf('experiment');

  async function makePage() {
    const sections = [];
    const pace = new Pace();
    for (const { experiment, group, note } of rows) {
      if (pace.isDue()) await pace.rest();
      const rounds = roundsOf(experiment, experiments);
      const records = await store.read(spanOfRounds(rounds).months);
      const habit = assessHabit({ experiments: rounds, records, today });
      if (habit.result) sections.push(habitSection(wording, { habit, decision: group, note, experiments, today }));
    }
    return wholePage(wording, { sections, today, sample: account.sample });
  }

  const print = () => attempt(async () => printPage(await makePage()));
  return <Button icon="file" label={wording.t('results.works.print')} busy={busy} onPress={print} />;
}
