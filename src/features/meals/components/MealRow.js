import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sumItems } from '#src/core/dailyValues.js';
import { isPending, isUnreviewed } from '#src/core/meals.js';
import { Row } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { accents, colors } from '#src/shared/theme/index.js';
import { useProgress } from '../hooks/useAnalysis.js';

const ICONS = { photo: 'camera', voice: 'microphone', manual: 'edit' };

export const mealName = (t, format, items) =>
  format.list(items.map(({ name }) => name).filter(Boolean)) || t('meals.meal');

export function MealRow({ meal, withDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { stage } = useProgress(meal);
  const { date, eatenAt, inputType, items } = meal.data;
  const when = withDay ? format.day(date, 'weekday') : format.time(eatenAt);
  const state = isPending(meal) ? stage : items.length > 0 ? 'draft' : 'failed';
  const summary = isUnreviewed(meal) ? t(`meals.states.${state}`) : format.value('calories', sumItems(items, 'kcal'));
  return (
    <Row
      icon={ICONS[inputType]}
      title={mealName(t, format, items)}
      accent={isUnreviewed(meal) ? colors.caution : accents.calories}
      detail={format.list([summary, when])}
      onPress={() => navigation.navigate('Meal', { date, id: meal.id })}
    />
  );
}
