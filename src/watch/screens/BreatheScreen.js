import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BREATHING_MINUTES, breathedSession, paceAt } from '#src/core/watch/breathing.js';
import { clockText } from '#src/core/watch/stopwatch.js';
import { liftHaptic } from '#src/shared/components/haptics.js';
import { accents, colors } from '#src/shared/theme/index.js';
import { BreathCircle } from '../components/BreathCircle.js';
import { Band, Face, Large, Title } from '../components/Face.js';
import { Key } from '../components/Key.js';
import { Message } from '../components/Message.js';
import { Outcome, Picker } from '../components/Panel.js';
import { useHealthStore, useWatchFormat } from '../hooks/useLink.js';
import { useSaving } from '../hooks/useSaving.js';
import { useNow } from '../hooks/useTiming.js';

/** `onGone` runs however the guide leaves the screen: by its end, by going back or by a disconnect. */
function Guide({ session, onEnd, onGone }) {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { phase, phaseEndsAt, secondsLeft } = paceAt(session, useNow());
  const end = useEffectEvent(onEnd);
  const gone = useEffectEvent(onGone);
  useEffect(() => () => gone(), []);
  useEffect(() => void liftHaptic(), [phase]);
  useEffect(() => {
    if (secondsLeft === 0) end();
  }, [secondsLeft]);
  return (
    <Face>
      <BreathCircle phase={phase} phaseEndsAt={phaseEndsAt} />
      <Title text={clockText(secondsLeft)} color={colors.text} />
      <Band top={66} bottom={94} width={150}>
        <Large role="status">{t(`watch.breathe.${phase}`)}</Large>
      </Band>
      <Band top={110} bottom={154} width={44}>
        <Key icon="stop" label={t('watch.end')} onPress={onEnd} />
      </Band>
    </Face>
  );
}

export function BreatheScreen() {
  const { t } = useTranslation();
  const format = useWatchFormat();
  const healthStore = useHealthStore();
  const [failed, attempt] = useSaving();
  const [minutes, setMinutes] = useState(BREATHING_MINUTES[0]);
  const [session, setSession] = useState(null);
  const [breathed, setBreathed] = useState(null);
  const title = t('watch.breathe.title');

  const save = (record) => attempt(() => healthStore.writeMindfulSession(record));
  function keepBreathed() {
    const record = breathedSession(session, Date.now());
    if (record) save(record).then(() => setBreathed(record));
  }

  if (session) return <Guide session={session} onEnd={() => setSession(null)} onGone={keepBreathed} />;
  if (breathed && failed) {
    return (
      <Message title={title} text={t('watch.notSaved')}>
        <Key text={t('watch.retry')} onPress={() => save(breathed)} />
      </Message>
    );
  }
  if (breathed) return <Outcome title={title} figure={clockText(breathed.seconds)} text={t('watch.saved')} />;
  return (
    <Picker
      title={title}
      accent={accents.hrv}
      value={format.duration(minutes)}
      options={BREATHING_MINUTES}
      chosen={minutes}
      onChoose={setMinutes}
      onStart={() => setSession({ minutes, startedAt: Date.now() })}
    />
  );
}
