import { useTranslation } from 'react-i18next';
import { sumItems } from '#src/core/dailyValues.js';
import { editOf, recentMeals } from '#src/core/meals.js';
import { Icon, Row, Rows, Section } from '#src/shared/components/index.js';
import { useFormat, useUndoable } from '#src/shared/hooks/index.js';
import { accents } from '#src/shared/theme/index.js';
import { newMeal } from '../newMeal.js';
import { mealName } from './MealRow.js';

const SHOWN = 5;

/** The latest of `meals`, each one tap away from being logged on `date`. */
export function RecentMeals({ meals, date }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { add } = useUndoable();
  const recent = recentMeals(meals, SHOWN);
  if (recent.length === 0) return null;

  function rowOf({ id, data: { items } }) {
    const name = mealName(t, format, items);
    const amount = format.value('calories', sumItems(items, 'kcal'));
    return (
      <Row
        key={id}
        title={name}
        detail={amount}
        label={format.list([t('meals.again'), name, amount])}
        trailing={<Icon name="plus" color={accents.calories} />}
        onPress={() => add([editOf(newMeal(date, 'manual'), { items, status: 'approved' })], t('meals.saved'))}
      />
    );
  }
  return (
    <Section title={t('meals.again')}>
      <Rows>{recent.map(rowOf)}</Rows>
    </Section>
  );
}
