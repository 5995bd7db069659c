import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localTime, shiftDay } from '../../../core/days.js';
import { manualSleepWrites, nightBetween, recordsOfNight } from '../../../core/sleep.js';
import {
  Button,
  Confirm,
  DayPicker,
  LeaveGuard,
  Notice,
  Screen,
  Waiting,
  useToast,
} from '../../../shared/components/index.js';
import { useFormat, useSave, useSingleRun, useToday, useUndoable } from '../../../shared/hooks/index.js';
import { MeasuredNight } from '../components/MeasuredNight.js';
import { SleepTimes } from '../components/SleepTimes.js';
import { useDay } from '../hooks/useDay.js';

const USUAL_CLOCKS = { bedtime: '23:00', wake: '07:00' };

const clocksOf = (record) =>
  record ? { bedtime: localTime(record.data.bedtime), wake: localTime(record.data.wake) } : USUAL_CLOCKS;

/** Enters, corrects or deletes a night's sleep. A measured night is only shown. */
export function SleepScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSave();
  const toast = useToast();
  const run = useSingleRun();
  const { remove } = useUndoable();
  const lastNight = shiftDay(useToday(), -1);
  const [date, setDate] = useState(lastNight);
  const [edited, setEdited] = useState(null);
  const [wantedDate, setWantedDate] = useState(null);

  const facts = useDay(shiftDay(date, 1));
  const held = recordsOfNight(date, facts?.records ?? []);
  const own = [held.manual, held.typed].filter(Boolean);
  const editable = facts !== null && !facts.readingOf('sleep')?.measured;
  const unsaved = editable && edited !== null;
  const clocks = edited ?? clocksOf(held.manual);
  const night = nightBetween(date, clocks.bedtime, clocks.wake);

  function showNight(next) {
    setDate(next);
    setEdited(null);
    setWantedDate(null);
  }

  async function submit() {
    if (!(await save(manualSleepWrites(date, night)))) return;
    setEdited(null);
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
      {!facts && <Waiting />}
      {facts && !editable && <MeasuredNight facts={facts} held={held} />}
      {editable && <SleepTimes clocks={clocks} night={night} onChange={setEdited} />}
      {editable && held.typed && (
        <Notice text={t('today.sleep.typed', { amount: format.duration(held.typed.data.value) })} />
      )}
      {own.length > 0 && (
        <Button small kind="danger" icon="trash" label={t('today.sleep.delete')} onPress={() => remove(own)} />
      )}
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
