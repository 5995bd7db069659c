import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, Waiting } from '../../../shared/components/index.js';
import { useRecordsBetween, useToday } from '../../../shared/hooks/index.js';
import { MealEditor } from '../components/MealEditor.js';
import { UNSAVED_ID, dayUpTo, newMeal } from '../newMeal.js';

function OneMeal({ date, id, instead }) {
  const { t } = useTranslation();
  const records = useRecordsBetween(date, date);
  const stored = records?.find((record) => record.type === 'meal' && record.id === id);
  // The last version stays on the screen when another device deletes it, and with it whatever was typed.
  const [meal, setMeal] = useState(() => (id === UNSAVED_ID ? newMeal(date, 'manual') : stored));
  if (stored && stored !== meal) setMeal(stored);

  if (!meal) {
    return (
      <Screen leave="back" title={t('meals.meal')}>
        {records ? <Notice text={t('errors.not_found')} /> : <Waiting />}
      </Screen>
    );
  }
  const remark = id === UNSAVED_ID ? instead && 'meals.notOffered' : !stored && 'meals.deletedMeanwhile';
  return <MealEditor meal={meal} isStored={Boolean(stored)} notice={remark && <Notice text={t(remark)} />} />;
}

export function MealScreen({ route: { params } }) {
  const date = dayUpTo(useToday(), params.date);
  return <OneMeal key={`${date} ${params.id}`} {...params} date={date} />;
}
