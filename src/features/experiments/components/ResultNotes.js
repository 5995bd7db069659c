// What the reader of a verdict must know next: that it was revised, depends on set-aside days, or lacks data.
import { useNavigation } from '@react-navigation/native';
import { MIN_VALID_DAYS, windowsOf } from '../../../core/experiments/windows.js';
import { Button, Notice } from '../../../shared/components/index.js';
import { resultWords } from '../../../shared/i18n/resultWords.js';
import { useWords } from '../hooks/useWords.js';

export function everyDayText(words, metric, { withEveryDay, days }) {
  const count = days.filter(({ reason }) => reason).length;
  return words.t('results.withEveryDay', { count, ...resultWords(words, metric, withEveryDay) });
}

export function ResultNotes({ experiment, assessment, revisedFrom }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { targetMetric: metric, startDate } = experiment.data;
  const { result, withEveryDay } = assessment;
  const until = windowsOf(startDate)[result.baselineDays < MIN_VALID_DAYS ? 'baselineEnd' : 'endDate'];
  return (
    <>
      {revisedFrom && (
        <Notice
          icon="edit"
          title={t('results.revised')}
          text={t('results.revisedFrom', { verdict: t(`results.verdicts.${revisedFrom}`) })}
        />
      )}
      {withEveryDay && (
        <Notice tone="caution" title={t('results.withEveryDayTitle')} text={everyDayText(words, metric, assessment)} />
      )}
      {result.reason === 'too_few_days' && (
        <Notice text={t('results.fillIn')}>
          <Button
            small
            kind="secondary"
            icon="edit"
            label={t('data.entry.title')}
            onPress={() => navigation.navigate('DataEntry', { metric, until })}
          />
          <Button
            small
            kind="secondary"
            icon="file"
            label={t('data.import.title')}
            onPress={() => navigation.navigate('Import')}
          />
        </Notice>
      )}
    </>
  );
}
