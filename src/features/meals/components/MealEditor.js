import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumItems } from '#src/core/dailyValues.js';
import { isPending, isUnreviewed } from '#src/core/meals.js';
import { LIMITS } from '#src/core/records/limits.js';
import { Button, ClockField, LeaveGuard, Screen, Text } from '#src/shared/components/index.js';
import { useFormat, useToday, useUndoable } from '#src/shared/hooks/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { useMealActions } from '../hooks/useMealActions.js';
import { useMealForm } from '../hooks/useMealForm.js';
import { ItemCard } from './ItemCard.js';
import { MealNotice } from './MealNotice.js';
import { MealSource } from './MealSource.js';

function Items({ form }) {
  const { t } = useTranslation();
  const today = useToday();
  const { offer } = useUndoable();
  return (
    <>
      {form.rows.map((row, index) => (
        <ItemCard
          key={row.key}
          row={row}
          number={index + 1}
          checks={form.checks}
          onChange={(texts) => form.change(row.key, texts)}
          onRemove={form.rows.length > 1 && (() => offer(form.remove(row.key)))}
        />
      ))}
      {form.rows.length < LIMITS.mealItems && (
        <Button small kind="secondary" icon="plus" label={t('meals.item.add')} onPress={form.add} />
      )}
      <View style={layout.wrap}>
        {['date', 'time'].map((mode) => (
          <ClockField
            key={mode}
            mode={mode}
            label={t(`meals.${mode}`)}
            value={form.when[mode]}
            max={today}
            style={styles.clock}
            onChange={(value) => form.setWhen({ ...form.when, [mode]: value })}
          />
        ))}
      </View>
    </>
  );
}

function Total({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  return form.problem ? (
    <Text variant="label" color={colors.bad} centred aria-live="polite">
      {t(`meals.${form.problem}`)}
    </Text>
  ) : (
    <Text variant="label" centred>
      {t('meals.total', { amount: format.value('calories', sumItems(form.items, 'kcal')) })}
    </Text>
  );
}

/**
 * A meal at any stage. `isStored` is false for a new one, and for one that was deleted while it was open.
 * A new one that `isNow` takes its time from the clock.
 */
export function MealEditor({ meal, isStored, isNow, notice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useMealForm(meal.data, isNow);
  const actions = useMealActions(meal);
  const [byHand, setByHand] = useState(false);
  const showsForm = !isPending(meal) || form.isTakenOver;
  const isDraft = isUnreviewed(meal) && meal.data.inputType !== 'manual';

  function enterByHand() {
    setByHand(true);
    form.takeOver();
  }
  function approve() {
    const changes = form.read();
    if (changes) actions.approve(changes);
  }

  const footer = (
    <>
      {showsForm && <Total form={form} />}
      <View style={layout.wrap}>
        {isStored && (
          <Button
            kind="secondary"
            label={t(isDraft ? 'meals.discard' : 'common.delete')}
            onPress={actions.remove}
            style={styles.action}
          />
        )}
        <Button
          label={t(isDraft ? 'meals.approve' : 'common.save')}
          disabled={!showsForm}
          onPress={approve}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <Screen leave="back" title={t('meals.meal')} overline={format.day(form.when.date, 'long')} footer={footer}>
      <MealSource meal={meal} />
      {notice}
      {!byHand && <MealNotice meal={meal} onRetry={!form.isTakenOver && actions.analyseAgain} />}
      {showsForm ? (
        <Items form={form} />
      ) : (
        <Button kind="secondary" icon="edit" label={t('meals.byHand')} onPress={enterByHand} />
      )}
      <LeaveGuard unsaved={form.isChanged} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' }, clock: { flexGrow: 1, flexBasis: 148 } });
