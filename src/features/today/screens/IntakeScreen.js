import { useTranslation } from 'react-i18next';
import { Button, DayPicker, Screen, Waiting } from '#src/shared/components/index.js';
import { useSingleRun } from '#src/shared/hooks/index.js';
import { Trend } from '#src/shared/outcomes/Trend.js';
import { CustomAmount } from '../components/CustomAmount.js';
import { IntakeEntries } from '../components/IntakeEntries.js';
import { QuickAdd } from '../components/QuickAdd.js';
import { ReadingCard } from '../components/ReadingCard.js';
import { useAddIntake } from '../hooks/useAddIntake.js';
import { useDetailDay } from '../hooks/useDetailDay.js';

/** Water or sugar on any day: the total, ways to add to it, and each entry. */
export function IntakeScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { day, picker, facts } = useDetailDay();
  const metric = params?.metric === 'sugar' ? 'sugar' : 'water';
  const addIntake = useAddIntake(metric, day);
  const run = useSingleRun();
  return (
    <Screen leave="back" title={t(`metrics.${metric}`)}>
      <DayPicker {...picker} />
      {facts ? (
        <ReadingCard metric={metric} facts={facts}>
          <QuickAdd metric={metric} day={day} />
        </ReadingCard>
      ) : (
        <Waiting />
      )}
      <CustomAmount metric={metric} day={day} />
      {facts && (
        <>
          {metric === 'sugar' && !facts.readingOf(metric) && (
            <Button
              small
              kind="secondary"
              icon="check"
              label={t('today.intake.sugarFree')}
              onPress={() => run(() => addIntake(0))}
            />
          )}
          <IntakeEntries metric={metric} facts={facts} />
          <Trend metric={metric} until={day} target={facts.targets[metric]} />
        </>
      )}
    </Screen>
  );
}
