// What the reader of a round's verdict must know next: that it was revised, depends on set-aside days, or lacks data.
import { useNavigation } from '@react-navigation/native';
import { daysFrom } from '#src/core/days.js';
import { Button, Card, Notice, Text } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { DayEntry } from '#src/shared/outcomes/DayEntry.js';
import { useRevisedFrom } from '../hooks/useRevisedFrom.js';
import { dayTitle, everyDayText } from './experimentText.js';

// After a week, days that have not arrived are no longer on their way.
const LATE_DATA_DAYS = 7;

const lacksData = ({ state }) => state === 'missing' || state === 'partial';

function MissingDays({ assessment: { experiment, design, result, days } }) {
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const isFresh = daysFrom(design.verdictDate, useToday()) < LATE_DATA_DAYS;
  const atTheEnd = isFresh ? days.length - 1 - days.findLastIndex((day) => !lacksData(day)) : 0;
  if (atTheEnd === 0 && result.reason !== 'too_few_days') return null;
  const { valueDate: date } = days.findLast(lacksData) ?? days.at(-1);
  const metric = experiment.data.targetMetric;
  if (atTheEnd === 1 && result.range) {
    return (
      <Card>
        <Text variant="strong">{t('results.lastDaysMissing', { count: 1 })}</Text>
        <DayEntry metric={metric} date={date} label={dayTitle(wording, metric, { date })} />
      </Card>
    );
  }
  return (
    <Notice title={atTheEnd > 0 && t('results.lastDaysMissing', { count: atTheEnd })} text={t('results.fillIn')}>
      <Button
        small
        kind="secondary"
        icon="edit"
        label={t('data.entry.title')}
        onPress={() => navigation.navigate('DataEntry', { metric, date })}
      />
      <Button
        small
        kind="secondary"
        icon="file"
        label={t('data.import.title')}
        onPress={() => navigation.navigate('Import')}
      />
    </Notice>
  );
}

export function ResultNotes({ assessment }) {
  const wording = useWording();
  const { t } = wording;
  const revisedFrom = useRevisedFrom(assessment);
  return (
    <>
      {revisedFrom && (
        <Notice
          icon="edit"
          title={t('results.revised')}
          text={t('results.revisedFrom', { verdict: t(`results.verdicts.${revisedFrom}`) })}
        />
      )}
      {assessment.withEveryDay && (
        <Notice tone="caution" title={t('results.withEveryDayTitle')} text={everyDayText(wording, assessment)} />
      )}
      <MissingDays assessment={assessment} />
    </>
  );
}
