// Whatever the day lacks, asked for in place.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { asksOn } from '#src/core/experiments/dayAsks.js';
import { answerWrite } from '#src/core/records/dayNotes.js';
import { INTAKE_RANGES } from '#src/core/records/limits.js';
import { Button, Card, Labelled } from '#src/shared/components/index.js';
import { useOpenInTab, useSave, useToday, useWording } from '#src/shared/hooks/index.js';
import { DayEntry } from '#src/shared/outcomes/DayEntry.js';
import { useProgress } from '../hooks/useProgress.js';
import { CheckIn } from './CheckIn.js';

const keyOf = ({ kind, date }) => `${kind} ${date}`;

function ValueAsk({ metric, date }) {
  const { t, format } = useWording();
  const past = format.describe(metric).night ? 'lastNight' : 'yesterday';
  const label = t(`experiments.ask.${date === useToday() ? 'today' : past}`, { outcome: format.name(metric) });
  return <DayEntry metric={metric} date={date} label={label} />;
}

function LogAsk({ metric }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const openInTab = useOpenInTab();
  return (
    <Labelled label={t('experiments.ask.log')}>
      <Button
        small
        kind="secondary"
        icon="plus"
        accent={format.accent(metric)}
        label={t('experiments.ask.logAction')}
        onPress={() =>
          metric in INTAKE_RANGES ? openInTab('Today', 'Intake', { metric }) : navigation.navigate('MealLog')
        }
      />
    </Labelled>
  );
}

// An ask stays on show once it is answered, so that a slip can be corrected and nothing moves under the thumb.
function useShownAsks(asks) {
  const [seen, setSeen] = useState([]);
  const shown = asks.filter((ask) => !ask.done || !ask.catchUp || seen.includes(keyOf(ask)));
  if (shown.some((ask) => !seen.includes(keyOf(ask)))) setSeen(shown.map(keyOf));
  return shown;
}

function AsksOfDay({ experiment, progress, today }) {
  const save = useSave();
  const { metric, design, notes } = progress;
  return useShownAsks(asksOn(progress, today)).map((ask) => {
    const { kind, date, done } = ask;
    if (kind === 'log') return done ? null : <LogAsk key={kind} metric={metric} />;
    if (kind === 'value') return <ValueAsk key={keyOf(ask)} metric={metric} date={date} />;
    return (
      <CheckIn
        key={keyOf(ask)}
        design={design}
        date={date}
        when={date === today ? 'today' : 'yesterday'}
        value={notes[date]?.answer}
        onChange={(answer) => save(answerWrite(experiment.id, date, answer))}
      />
    );
  });
}

export function DayAsks(props) {
  const today = useToday();
  return <AsksOfDay key={today} today={today} {...props} />;
}

/** On the day of the verdict, the last day's value if it is still missing. A verdict that waits for a night asks itself. */
export function LastDayAsk({ experiment }) {
  const { format } = useWording();
  const progress = useProgress(experiment);
  const today = useToday();
  if (!progress || format.describe(progress.metric).night) return null;
  const ask = asksOn(progress, today).find(({ kind, done }) => kind === 'value' && !done);
  return (
    ask && (
      <Card>
        <ValueAsk metric={progress.metric} date={ask.date} />
      </Card>
    )
  );
}
