import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INTAKE_RANGES } from '#src/core/records/limits.js';
import { AmountField, Button, Labelled, LeaveGuard } from '#src/shared/components/index.js';
import { useFormat, useSingleRun } from '#src/shared/hooks/index.js';
import { layout } from '#src/shared/theme/index.js';
import { useAddIntake } from '../hooks/useAddIntake.js';

/** Logs any amount of water or sugar, typed in the user's units. */
export function CustomAmount({ metric, day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const addIntake = useAddIntake(metric, day);
  const run = useSingleRun();
  const [{ text, error }, setTyped] = useState({ text: '' });
  const isEmpty = text.trim() === '';

  const add = () =>
    run(async () => {
      const read = format.readTyped(metric, text, INTAKE_RANGES[metric]);
      if (read.error) setTyped({ text, error: read.error });
      else if (await addIntake(read.value)) setTyped({ text: '' });
    });

  const label = t('today.intake.custom');
  return (
    <Labelled label={label} error={error}>
      <View style={layout.row}>
        <AmountField
          {...{ metric, label }}
          hideLabel
          invalid={Boolean(error)}
          value={text}
          style={layout.fill}
          onChangeText={(next) => setTyped({ text: next })}
          onSubmitEditing={add}
        />
        <Button small label={t('today.intake.addCustom')} disabled={isEmpty} style={styles.add} onPress={add} />
      </View>
      <LeaveGuard unsaved={!isEmpty} />
    </Labelled>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'stretch', minWidth: 72 } });
