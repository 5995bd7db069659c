import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayValueWrite } from '#src/core/outcomes.js';
import { AmountField } from '../components/AmountField.js';
import { Button } from '../components/Button.js';
import { Labelled } from '../components/Field.js';
import { LeaveGuard } from '../components/LeaveGuard.js';
import { useFormat } from '../hooks/useFormat.js';
import { useReadings } from '../hooks/useRecords.js';
import { useSave } from '../hooks/useSave.js';
import { layout } from '../theme/index.js';
import { RatingRow } from './RatingRow.js';

function AmountEntry({ metric, label, reading, guarded, onSave }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ text, error }, setTyped] = useState({});
  const shown = text ?? (reading ? format.typed(metric, reading.value) : '');
  const isSaved = text === undefined && reading && !reading.partial;

  async function save() {
    if (isSaved) return;
    const read = format.readTyped(metric, shown);
    if (read.error) setTyped({ text, error: read.error });
    else if (await onSave(read.value)) setTyped({});
  }

  return (
    <Labelled error={error} hint={reading?.partial && t('outcomes.partDay')}>
      <View style={[layout.row, styles.line]}>
        <AmountField
          hideLabel
          metric={metric}
          label={label}
          value={shown}
          invalid={Boolean(error)}
          onChangeText={(typed) => setTyped({ text: typed })}
          onSubmitEditing={save}
          returnKeyType="done"
          style={styles.field}
        />
        <Button
          small
          kind="secondary"
          accent={format.accent(metric)}
          icon={isSaved ? 'check' : undefined}
          label={t(isSaved ? 'outcomes.saved' : 'common.save')}
          spoken={`${t(isSaved ? 'outcomes.saved' : 'common.save')}: ${label}`}
          onPress={save}
        />
      </View>
      {guarded && <LeaveGuard unsaved={Boolean(text)} />}
    </Labelled>
  );
}

/**
 * Shows and saves one day's value of any metric: one tap for a rating, a field for the rest.
 * `guarded` asks before its screen is left with a number unsaved.
 */
export function DayEntry({ metric, date, label, hideLabel, guarded, onSaved }) {
  const format = useFormat();
  const saveWrites = useSave();
  const reading = useReadings(date, date)?.[metric]?.[date];
  const name = label ?? format.name(metric);

  async function save(value) {
    const saved = await saveWrites(dayValueWrite({ metric, date, value }));
    if (saved) onSaved?.(value);
    return saved;
  }

  return (
    <Labelled label={!hideLabel && name}>
      {format.describe(metric).typedAs === 'rating' ? (
        <RatingRow metric={metric} label={name} value={reading?.value} onChange={save} />
      ) : (
        // Text that was typed for one day must not pass to the next at midnight.
        <AmountEntry
          key={metric + date}
          metric={metric}
          label={name}
          reading={reading}
          guarded={guarded}
          onSave={save}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap' },
  field: { flexGrow: 1, flexBasis: 140 },
});
