import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDay } from '#src/core/days.js';
import { isOver, manualSleepWrites, nightBetween, recordsOfNight } from '#src/core/sleep.js';
import {
  Button,
  Confirm,
  DayPicker,
  LeaveGuard,
  Notice,
  Screen,
  Waiting,
  useToast,
} from '#src/shared/components/index.js';
import { useFormat, useSave, useSingleRun, useUndoable } from '#src/shared/hooks/index.js';
import { MeasuredNight } from '../components/MeasuredNight.js';
import { SleepTimes } from '../components/SleepTimes.js';
import { useDay } from '../hooks/useDay.js';
import { useNight } from '../hooks/useNight.js';

/** Enters, corrects or deletes a night's sleep. A measured night is only shown. */
export function SleepScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSave();
  const toast = useToast();
  const run = useSingleRun();
  const { remove } = useUndoable();
  const { date, lastNight, clocks, isEdited, edit, show } = useNight();
  const [refusedWake, setRefusedWake] = useState(null);
  const [wantedDate, setWantedDate] = useState(null);

  const facts = useDay(shiftDay(date, 1));
  const held = recordsOfNight(date, facts?.records ?? []);
  const own = [held.manual, held.typed].filter(Boolean);
  const editable = Boolean(facts && clocks) && !facts.readingOf('sleep')?.measured;
  const unsaved = editable && isEdited;
  const night = editable && nightBetween(date, clocks.bedtime, clocks.wake);

  function showNight(next) {
    show(next);
    setWantedDate(null);
  }

  async function submit() {
    const isAhead = !isOver(night, Date.now());
    setRefusedWake(isAhead ? night.wake : null);
    if (isAhead || !(await save(manualSleepWrites(date, night)))) return;
    show(date);
    toast({ text: t('today.sleep.saved', { amount: format.duration(night.durationMin) }) });
    // Whoever corrects an earlier night often has more of them to fill in.
    if (date === lastNight) navigation.popTo('Tabs');
  }

  return (
    <Screen
      leave="close"
      title={t('metrics.sleep')}
      footer={editable && <Button label={t('common.save')} disabled={!night.allowed} onPress={() => run(submit)} />}
    >
      <DayPicker strings="today.sleep" value={date} max={lastNight} onChange={unsaved ? setWantedDate : showNight} />
      {!(facts && clocks) && <Waiting />}
      {facts && clocks && !editable && <MeasuredNight facts={facts} held={held} />}
      {editable && (
        <SleepTimes
          clocks={clocks}
          night={night}
          isSuggested={!held.manual && !isEdited}
          isAhead={refusedWake === night.wake}
          onChange={edit}
        />
      )}
      {editable && held.typed && (
        <Notice text={t('today.sleep.typed', { amount: format.duration(held.typed.data.value) })} />
      )}
      {own.length > 0 && (
        <Button small kind="danger" icon="trash" label={t('today.sleep.delete')} onPress={() => remove(own)} />
      )}
      <Button
        small
        kind="secondary"
        icon="chart"
        label={t('outcomes.trend.title')}
        onPress={() => navigation.navigate('Outcome', { metric: 'sleep' })}
      />
      {wantedDate && (
        <Confirm
          title={t('common.leave.title')}
          message={t('common.leave.message')}
          action={t('common.leave.action')}
          onConfirm={() => showNight(wantedDate)}
          onClose={() => setWantedDate(null)}
        />
      )}
      <LeaveGuard unsaved={unsaved} />
    </Screen>
  );
}
