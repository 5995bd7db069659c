import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WORKOUT_KINDS } from '#src/core/records/limits.js';
import {
  activeSeconds,
  beginTiming,
  clockText,
  isDoubtful,
  isPaused,
  timedWorkout,
  togglePause,
} from '#src/core/watch/stopwatch.js';
import { accents, colors } from '#src/shared/theme/index.js';
import { Face } from '../components/Face.js';
import { Key } from '../components/Key.js';
import { Outcome, Panel, Picker } from '../components/Panel.js';
import { useHealthStore } from '../hooks/useLink.js';
import { useSaving } from '../hooks/useSaving.js';
import { useNow, useTiming } from '../hooks/useTiming.js';

const ACCENT = accents.steps;

function Running({ timing, failed, onToggle, onEnd, onDiscard }) {
  const { t } = useTranslation();
  const now = useNow();
  const paused = isPaused(timing);
  return (
    <Panel
      title={t(paused ? 'watch.workout.paused' : `watch.workout.kinds.${timing.kind}`)}
      accent={ACCENT}
      value={clockText(activeSeconds(timing, now))}
      valueProps={{ role: 'timer' }}
      failed={failed}
    >
      <Key icon="trash" label={t('watch.discard')} onPress={onDiscard} />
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
  const [{ doubted, saved, discarded }, setEnding] = useState({});
  const name = (workout) => t(`watch.workout.kinds.${workout.kind}`);
  const time = (next) => attempt(() => keep(next));

  // Saved before it is forgotten. Its id comes from its start, so ending it twice keeps one.
  async function save(workout) {
    await healthStore.writeWorkout(workout);
    await keep(null);
    setEnding({ saved: workout });
  }
  function end() {
    const workout = timedWorkout(timing, Date.now());
    return isDoubtful(workout) ? setEnding({ doubted: workout }) : attempt(() => save(workout));
  }
  const discard = () => attempt(() => keep(null).then(() => setEnding({ discarded: timing })));
  const undoDiscard = () => attempt(() => keep(discarded).then(() => setEnding({})));

  if (saved) return <Outcome title={name(saved)} figure={clockText(saved.seconds)} text={t('watch.saved')} />;
  if (discarded) {
    return (
      <Outcome title={name(discarded)} text={t(failed ? 'watch.notSaved' : 'watch.workout.discarded')}>
        <Key icon="undo" label={t('watch.undo')} onPress={undoDiscard} />
      </Outcome>
    );
  }
  if (doubted) {
    return (
      <Panel
        title={t('watch.workout.keepQuestion')}
        accent={colors.caution}
        value={clockText(doubted.seconds)}
        failed={failed}
      >
        <Key icon="trash" label={t('watch.discard')} accent={colors.bad} onPress={discard} />
        <Key
          icon="check"
          label={t('watch.workout.keep')}
          accent={colors.good}
          onPress={() => attempt(() => save(doubted))}
        />
        <Key icon="back" label={t('watch.cancel')} onPress={() => setEnding({})} />
      </Panel>
    );
  }
  if (timing === undefined) return <Face />;
  if (timing) {
    return (
      <Running
        timing={timing}
        failed={failed}
        onToggle={() => time(togglePause(timing, Date.now()))}
        onEnd={end}
        onDiscard={discard}
      />
    );
  }
  return (
    <Picker
      title={t('watch.workout.title')}
      accent={ACCENT}
      value={name({ kind })}
      failed={failed}
      options={WORKOUT_KINDS}
      chosen={kind}
      onChoose={setKind}
      onStart={() => time(beginTiming(kind, Date.now()))}
    />
  );
}
