import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, Waiting } from '#src/shared/components/index.js';
import { useRecordsBetween, useToday } from '#src/shared/hooks/index.js';
import { MealEditor } from '../components/MealEditor.js';
import { TODAY, UNSAVED_ID, dayUpTo, newMeal } from '../newMeal.js';

function OneMeal({ day, id }) {
  const { t } = useTranslation();
  const date = dayUpTo(useToday(), day);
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
  const notice = id !== UNSAVED_ID && !stored && <Notice text={t('meals.deletedMeanwhile')} />;
  const isNow = id === UNSAVED_ID && day === TODAY;
  return <MealEditor meal={meal} isStored={Boolean(stored)} isNow={isNow} notice={notice} />;
}

export function MealScreen({ route: { params } }) {
  return <OneMeal key={`${params.date} ${params.id}`} day={params.date} id={params.id} />;
}
