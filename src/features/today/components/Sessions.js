import { useTranslation } from 'react-i18next';
import { RoundButton, Row, Rows, Section, Text } from '#src/shared/components/index.js';
import { useFormat, useUndoable } from '#src/shared/hooks/index.js';
import { sessionLength } from '../cardText.js';

const STRING_KEYS = {
  workout: { title: 'today.detail.workouts', none: 'today.detail.noWorkouts' },
  mindfulSession: { title: 'today.detail.breathing', none: 'today.detail.noBreathing' },
};

/** The workouts or breathing sessions among `records`, newest first. `type` is their record type. */
export function Sessions({ type, records }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { remove } = useUndoable();
  const title = t(STRING_KEYS[type].title);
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
        value={sessionLength(t, format, seconds)}
        trailing={<RoundButton icon="trash" label={label} onPress={() => remove([record])} />}
      />
    );
  }
  return (
    <Section title={title}>
      {sessions.length > 0 ? (
        <Rows>{sessions.map(rowOf)}</Rows>
      ) : (
        <Text variant="soft">{t(STRING_KEYS[type].none)}</Text>
      )}
    </Section>
  );
}
