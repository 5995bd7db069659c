import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dailyReadings } from '#src/core/dailyValues.js';
import { localDay } from '#src/core/days.js';
import { Button, Notice, Row, Rows, Section, Text } from '#src/shared/components/index.js';
import { useFormat, useUndoable } from '#src/shared/hooks/index.js';
import { sourceText } from '#src/shared/i18n/sourceText.js';
import { accents } from '#src/shared/theme/index.js';
import { EntrySheet } from './EntrySheet.js';

/** Everything that adds up to a day's water or sugar, and the typed total that overrides it, if there is one. */
export function IntakeEntries({ metric, facts: { day, recordsOf } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { remove } = useUndoable();
  const [edited, setEdited] = useState(null);

  const entries = recordsOf('intakeLog')
    .filter(({ data }) => data.kind === metric)
    .sort((a, b) => Date.parse(b.data.at) - Date.parse(a.data.at));
  const typed = recordsOf('correction').find(({ data }) => data.metric === metric);
  const [fromMeals, measured] = ['meal', 'healthSample'].map((type) => dailyReadings(recordsOf(type))[metric][day]);

  const otherRow = (key, icon, { value }, detail) => (
    <Row key={key} icon={icon} title={format.value(metric, value)} detail={detail} />
  );
  function entryRow(entry) {
    const { amount, at, source } = entry.data;
    const loggedOn = localDay(at);
    return (
      <Row
        key={entry.id}
        icon={format.icon(metric)}
        accent={accents[metric]}
        title={format.value(metric, amount)}
        detail={source === 'watch' ? sourceText(t, source) : undefined}
        value={loggedOn > day ? t('today.intake.addedOn', { date: format.day(loggedOn) }) : format.time(at)}
        onPress={() => setEdited(entry)}
      />
    );
  }
  const rows = [
    ...entries.map(entryRow),
    fromMeals && otherRow('meals', 'calories', fromMeals, t('today.intake.fromMeals')),
    measured && otherRow('measured', 'file', measured, measured.source),
  ].filter(Boolean);

  return (
    <Section title={t('today.intake.entries')}>
      {typed && (
        <Notice tone="caution" text={t('today.intake.overridden', { amount: format.value(metric, typed.data.value) })}>
          <Button small kind="secondary" label={t('today.intake.useEntries')} onPress={() => remove([typed])} />
        </Notice>
      )}
      {rows.length > 0 ? <Rows>{rows}</Rows> : <Text variant="soft">{t('today.intake.noEntries')}</Text>}
      {edited && <EntrySheet entry={edited} onClose={() => setEdited(null)} />}
    </Section>
  );
}
