import { useTranslation } from 'react-i18next';
import { RoundButton, Row, Rows, Section, Text } from '../../../shared/components/index.js';
import { useFormat, useSingleRun } from '../../../shared/hooks/index.js';
import { useUndoable } from '../hooks/useUndoable.js';
import { sessionLength } from '../words.js';

// The next row slides under the finger, where a double tap would delete it too.
const DOUBLE_TAP_MS = 500;

const WORDS = {
  workout: { title: 'today.detail.workouts', none: 'today.detail.noWorkouts' },
  mindfulSession: { title: 'today.detail.breathing', none: 'today.detail.noBreathing' },
};

/** The workouts or breathing sessions among `records`, newest first. `type` is their record type. */
export function Sessions({ type, records }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { remove } = useUndoable();
  const run = useSingleRun(DOUBLE_TAP_MS);
  const title = t(WORDS[type].title);
  const sessions = records
    .filter((record) => record.type === type)
    .sort((a, b) => Date.parse(b.data.start) - Date.parse(a.data.start));

  function rowOf(record) {
    const { kind, date, start, seconds } = record.data;
    const name = kind ? t(`today.workouts.${kind}`) : title;
    const when = t('today.detail.when', { date: format.day(date, 'weekday'), time: format.time(start) });
    const label = t('today.detail.delete', { name, when });
    return (
      <Row
        key={record.id}
        title={name}
        detail={when}
        value={sessionLength(format, seconds)}
        trailing={<RoundButton icon="trash" label={label} onPress={() => run(() => remove([record]))} />}
      />
    );
  }
  return (
    <Section title={title}>
      {sessions.length > 0 ? <Rows>{sessions.map(rowOf)}</Rows> : <Text variant="soft">{t(WORDS[type].none)}</Text>}
    </Section>
  );
}
