import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDay } from '#src/core/days.js';
import { isUnreviewed } from '#src/core/meals.js';
import { Blank, Button, DayPicker, Rows, Screen, Section, Text, Waiting } from '#src/shared/components/index.js';
import { useRecordsBetween, useToday } from '#src/shared/hooks/index.js';
import { accents } from '#src/shared/theme/index.js';
import { AddButtons, preloadCapture } from '../components/AddButtons.js';
import { DayTotal } from '../components/DayTotal.js';
import { MealRow } from '../components/MealRow.js';
import { RecentMeals } from '../components/RecentMeals.js';
import { useOffer } from '../hooks/useAnalysis.js';
import { dayParam, dayUpTo } from '../newMeal.js';

const RECENT_DAYS = 14;

const mealsIn = (records) =>
  (records ?? [])
    .filter(({ type, data }) => type === 'meal' && data.status !== 'discarded')
    .sort((a, b) => Date.parse(a.data.eatenAt) - Date.parse(b.data.eatenAt));

const MealRows = ({ meals, withDay }) => (
  <Rows>
    {meals.map((meal) => (
      <MealRow key={meal.id} meal={meal} withDay={withDay} />
    ))}
  </Rows>
);

export function MealLogScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const date = dayUpTo(today, route.params?.date);
  const offer = useOffer();
  const records = useRecordsBetween(date, date);
  const meals = mealsIn(records);
  const recent = mealsIn(useRecordsBetween(shiftDay(today, -RECENT_DAYS), today));
  const leftOver = recent.filter((meal) => isUnreviewed(meal) && meal.data.date !== date);
  useEffect(() => {
    // A failed fetch is tried again when the sheet opens.
    preloadCapture().catch(() => {});
  }, []);

  return (
    <Screen leave="close" title={t('meals.title')} footer={<AddButtons date={date} offer={offer} />}>
      <DayPicker value={date} max={today} onChange={(day) => navigation.setParams({ date: dayParam(day) })} />
      {records ? <DayTotal date={date} records={records} /> : <Waiting />}
      {meals.length > 0 && <MealRows meals={meals} />}
      {leftOver.length > 0 && (
        <Section title={t('meals.leftOver')}>
          <MealRows meals={leftOver} withDay />
        </Section>
      )}
      {records && meals.length === 0 && recent.length > 0 && <Text variant="soft">{t('meals.empty.title')}</Text>}
      {records && meals.length + recent.length === 0 && (
        <Blank icon="calories" accent={accents.calories} title={t('meals.empty.title')} text={t('meals.empty.text')} />
      )}
      <RecentMeals meals={recent} date={date} />
      <Button
        small
        kind="secondary"
        icon="chart"
        label={t('outcomes.trend.title')}
        onPress={() => navigation.navigate('Outcome', { metric: 'calories' })}
      />
      {!offer.voice && <Text variant="caption">{t(offer.photo ? 'meals.noVoice' : 'meals.noModel')}</Text>}
    </Screen>
  );
}
