import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { windowsOf } from '../../../core/experiments/windows.js';
import { LIMITS, SET_ASIDE_REASONS } from '../../../core/records/limits.js';
import { Button, Choices, Field, Labelled, Notice, Row, Rows, Sheet } from '../../../shared/components/index.js';
import { useAccount, useErrorText, useToday } from '../../../shared/hooks/index.js';
import { sourceText } from '../../../shared/i18n/sourceText.js';
import { accents } from '../../../shared/theme/index.js';
import { checkInWrite, setAsideWrite } from '../hooks/useExperimentActions.js';
import { useWords } from '../hooks/useWords.js';
import { AnswerChoices } from './CheckIn.js';
import { dayTitle } from './dayWords.js';

const COUNTED = 'counted';

/** One day's check-in, note and whether it counts. However the sheet is left, what was entered is saved. */
export function DaySheet({ experiment, day, onClose }) {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const { store } = useAccount();
  const errorText = useErrorText();
  const today = useToday();
  const [edits, setEdits] = useState({});
  const [failure, setFailure] = useState(null);
  const edit = (fields) => setEdits((before) => ({ ...before, ...fields }));
  const shown = { ...day, ...edits };
  const { targetMetric: metric, startDate } = experiment.data;

  async function leave(then) {
    const writes = [
      ('answer' in edits || 'note' in edits) && checkInWrite(experiment, { ...shown, note: shown.note?.trim() }),
      'reason' in edits && setAsideWrite(experiment, shown),
    ];
    try {
      await store.save(writes.filter(Boolean));
    } catch (error) {
      setFailure(error);
      return;
    }
    onClose();
    then?.();
  }

  const until = windowsOf(startDate)[day.window === 'baseline' ? 'baselineEnd' : 'endDate'];
  const options = [COUNTED, ...SET_ASIDE_REASONS].map((value) => ({ value, label: t(`experiments.reasons.${value}`) }));
  return (
    <Sheet title={dayTitle(words, metric, day)} onClose={failure ? onClose : () => leave()}>
      {day.date < today && (
        <Rows>
          <Row
            icon={metric}
            accent={accents[metric]}
            title={day.value === undefined ? t('common.noData') : format.value(metric, day.value)}
            detail={day.source ? sourceText(t, day.source) : undefined}
            value={t(day.value === undefined ? 'experiments.days.enter' : 'experiments.days.correct')}
            onPress={() => leave(() => navigation.navigate('DataEntry', { metric, until }))}
          />
        </Rows>
      )}
      {day.window === 'test' && day.date <= today && (
        <>
          <AnswerChoices
            label={t('experiments.checkInDay')}
            value={shown.answer}
            onChange={(answer) => edit({ answer })}
          />
          <Field
            label={t('experiments.days.note')}
            multiline
            maxLength={LIMITS.note}
            value={shown.note ?? ''}
            onChangeText={(note) => edit({ note })}
          />
        </>
      )}
      <Labelled label={t('experiments.days.setAside')} hint={t('experiments.days.setAsideHint')}>
        <Choices
          label={t('experiments.days.setAside')}
          options={options}
          value={shown.reason ?? COUNTED}
          onChange={(value) => edit({ reason: value === COUNTED ? undefined : value })}
        />
      </Labelled>
      {failure && <Notice tone="bad" text={errorText(failure)} />}
      <Button label={t('common.done')} onPress={() => leave()} />
    </Sheet>
  );
}
