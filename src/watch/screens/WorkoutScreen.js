import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WORKOUT_KINDS } from '../../core/records/limits.js';
import {
  activeSeconds,
  beginTiming,
  clockText,
  isPaused,
  timedWorkout,
  togglePause,
} from '../../core/watch/stopwatch.js';
import { accents, colors } from '../../shared/theme/index.js';
import { DiscardQuestion } from '../components/DiscardQuestion.js';
import { Face } from '../components/Face.js';
import { Key } from '../components/Key.js';
import { Outcome, Panel, Picker } from '../components/Panel.js';
import { useHealthStore } from '../hooks/useLink.js';
import { useNow } from '../hooks/useNow.js';
import { useSaving } from '../hooks/useSaving.js';
import { useTiming } from '../hooks/useTiming.js';

const ACCENT = accents.steps;

function Running({ timing, failed, onToggle, onEnd, onDiscard }) {
  const { t } = useTranslation();
  const now = useNow();
  const [asking, setAsking] = useState(false);
  const paused = isPaused(timing);
  if (asking) {
    return (
      <DiscardQuestion
        text={t('watch.workout.discardQuestion')}
        onDiscard={onDiscard}
        onClose={() => setAsking(false)}
      />
    );
  }
  return (
    <Panel
      title={t(paused ? 'watch.workout.paused' : `watch.workout.kinds.${timing.kind}`)}
      accent={ACCENT}
      value={clockText(activeSeconds(timing, now))}
      valueProps={{ role: 'timer' }}
      failed={failed}
    >
      <Key icon="trash" label={t('watch.discard')} onPress={() => setAsking(true)} />
      <Key
        icon={paused ? 'play' : 'pause'}
        label={t(paused ? 'watch.workout.resume' : 'watch.workout.pause')}
        accent={ACCENT}
        solid
        onPress={onToggle}
      />
      <Key icon="stop" label={t('watch.end')} accent={colors.good} onPress={onEnd} />
    </Panel>
  );
}

export function WorkoutScreen() {
  const { t } = useTranslation();
  const healthStore = useHealthStore();
  const [timing, keep] = useTiming();
  const [failed, attempt] = useSaving();
  const [kind, setKind] = useState(WORKOUT_KINDS[0]);
  const [saved, setSaved] = useState(null);
  const time = (next) => attempt(() => keep(next));

  // Saved before it is forgotten. Its id comes from its start, so ending it twice keeps one.
  async function end() {
    const workout = timedWorkout(timing, Date.now());
    await healthStore.writeWorkout(workout);
    await keep(null);
    setSaved(workout);
  }

  if (saved) {
    const title = t(`watch.workout.kinds.${saved.kind}`);
    return <Outcome title={title} figure={clockText(saved.seconds)} text={t('watch.saved')} />;
  }
  if (timing === undefined) return <Face />;
  if (timing) {
    return (
      <Running
        timing={timing}
        failed={failed}
        onToggle={() => time(togglePause(timing, Date.now()))}
        onEnd={() => attempt(end)}
        onDiscard={() => attempt(() => keep(null))}
      />
    );
  }
  return (
    <Picker
      title={t('watch.workout.title')}
      accent={ACCENT}
      value={t(`watch.workout.kinds.${kind}`)}
      failed={failed}
      options={WORKOUT_KINDS}
      chosen={kind}
      onChoose={setKind}
      onStart={() => time(beginTiming(kind, Date.now()))}
    />
  );
}
