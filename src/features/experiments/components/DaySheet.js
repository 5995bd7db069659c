import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { monthOf } from '#src/core/days.js';
import { takesCheckIn } from '#src/core/experiments/dayAsks.js';
import { dayOn } from '#src/core/experiments/design.js';
import { answerWrite, noteWrites, setAsideWrite } from '#src/core/records/dayNotes.js';
import { LIMITS, SET_ASIDE_REASONS } from '#src/core/records/limits.js';
import { readingDate } from '#src/core/score.js';
import { Button, Choices, Failure, Field, Labelled, Row, Rows, Sheet } from '#src/shared/components/index.js';
import { useAccount, useToday, useWording } from '#src/shared/hooks/index.js';
import { sourceText } from '#src/shared/i18n/sourceText.js';
import { DayEntry } from '#src/shared/outcomes/DayEntry.js';
import { useProgress } from '../hooks/useProgress.js';
import { CheckIn } from './CheckIn.js';

const COUNTED = 'counted';

function DayValue({ metric, date, reading, onEdit }) {
  const { t, format } = useWording();
  const { night, typedAs } = format.describe(metric);
  const day = format.day(date, 'weekday');
  const label = t('experiments.pair', {
    first: format.name(metric),
    second: night ? t('data.nightOf', { date: day }) : day,
  });
  if (typedAs === 'rating') return <DayEntry metric={metric} date={date} label={label} />;
  return (
    <Labelled label={label}>
      <Rows>
        <Row
          icon={format.icon(metric)}
          accent={format.accent(metric)}
          title={reading ? format.value(metric, reading.value) : t('common.noData')}
          detail={reading ? sourceText(t, reading.source) : undefined}
          value={t(reading ? 'experiments.days.correct' : 'experiments.days.enter')}
          onPress={onEdit}
        />
      </Rows>
    </Labelled>
  );
}

function OpenDay({ experiment, progress: { metric, design, readings, notes }, day, onClose }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { store } = useAccount();
  const today = useToday();
  const [edits, setEdits] = useState({});
  const [failure, setFailure] = useState(null);
  const edit = (fields) => setEdits((before) => ({ ...before, ...fields }));
  const { date, valueDate, side } = day;
  const shown = { ...notes[date], ...edits };

  async function leave(then) {
    const { id } = experiment;
    const writes = [];
    if ('note' in edits) writes.push(...noteWrites(id, date, edits.note.trim(), store.shelf(monthOf(date))));
    if ('answer' in edits) {
      // A note that lay in the check-in has just been moved out of it, and must not come back with the answer.
      const write = answerWrite(id, date, edits.answer);
      writes.push('note' in edits ? { ...write, data: { ...write.data, note: undefined } } : write);
    }
    if ('reason' in edits) writes.push(setAsideWrite(id, date, edits.reason));
    try {
      await store.save(writes);
    } catch (error) {
      setFailure(error);
      return;
    }
    onClose();
    then?.();
  }

  const first = format.day(date, 'weekday');
  const title =
    design.kind === 'coin_flip' ? t('experiments.pair', { first, second: t(`experiments.sides.${side}`) }) : first;
  const reasons = SET_ASIDE_REASONS.filter((reason) => reason !== 'not_worn' || !format.describe(metric).own);
  const options = [COUNTED, ...reasons].map((value) => ({ value, label: t(`experiments.reasons.${value}`) }));
  return (
    <Sheet title={title} onClose={failure ? onClose : () => leave()}>
      {valueDate <= readingDate(metric, today) && (
        <DayValue
          metric={metric}
          date={valueDate}
          reading={readings[valueDate]}
          onEdit={() => leave(() => navigation.navigate('DataEntry', { metric, date: valueDate }))}
        />
      )}
      {takesCheckIn(design, date) && date <= today && (
        <>
          <CheckIn {...{ design, date }} when="day" value={shown.answer} onChange={(answer) => edit({ answer })} />
          {shown.answer && (
            <Button
              small
              kind="quiet"
              label={t('experiments.checkIn.clear')}
              onPress={() => edit({ answer: undefined })}
            />
          )}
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
      <Failure error={failure} />
      <Button label={t('common.done')} onPress={() => leave()} />
    </Sheet>
  );
}

/** One day's value, check-in, note and whether it counts. However the sheet is left, what was entered is saved. */
export function DaySheet({ experiment, date, onClose }) {
  const progress = useProgress(experiment);
  const day = progress && dayOn(progress.design, date);
  return day ? <OpenDay {...{ experiment, progress, day, onClose }} /> : null;
}
