import { useTranslation } from 'react-i18next';
import { accents, colors } from '#src/shared/theme/index.js';
import { Band, Face, Small } from '../components/Face.js';
import { Key } from '../components/Key.js';
import { ScoreRing, useScore } from '../components/ScoreRing.js';
import { GLASS_ML, useGlass } from '../hooks/useGlass.js';
import { useLink, useQueueCounts, useWatchFormat } from '../hooks/useLink.js';
import { useTiming } from '../hooks/useTiming.js';

/** The one line under the score: the most pressing thing to know. */
function useRemark({ failed, undo, timing, total }) {
  const { t } = useTranslation();
  const { unsent } = useQueueCounts();
  const problem = useLink('problem');
  if (failed) return { text: t('watch.notSaved'), color: colors.bad };
  if (problem && unsent > 0) return { text: t('watch.unsent', { count: unsent }), color: colors.caution };
  if (undo) return { text: t('watch.water.added'), color: accents.water };
  if (problem)
    return { text: t(problem === 'unreachable' ? 'watch.offline' : 'watch.notUpdated'), color: colors.caution };
  if (timing) return { text: t('watch.workout.inProgress'), color: accents.steps };
  return { text: t(total === null ? 'watch.noScore' : 'watch.score') };
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const amount = useWatchFormat().value('water', GLASS_ML);
  const { total, spoken } = useScore();
  const { parked } = useQueueCounts();
  const [timing] = useTiming();
  const glass = useGlass();
  const remark = useRemark({ ...glass, timing, total });
  const isAlone = !glass.undo && parked === 0;
  return (
    <Face>
      <Band top={6} bottom={62} width={56}>
        <ScoreRing total={total} size={56} label={spoken} />
      </Band>
      <Band top={37} bottom={81} width={146} spread>
        <Key
          icon="stopwatch"
          label={t('watch.workout.title')}
          accent={accents.steps}
          solid={Boolean(timing)}
          onPress={() => navigation.navigate('Workout')}
        />
        <Key
          icon="vo2max"
          label={t('watch.breathe.title')}
          accent={accents.hrv}
          onPress={() => navigation.navigate('Breathe')}
        />
      </Band>
      <Band top={83} bottom={97} width={150}>
        <Small role="status" numberOfLines={1} color={remark.color}>
          {remark.text}
        </Small>
      </Band>
      <Band top={100} bottom={144} width={isAlone ? 108 : 120}>
        <Key
          icon={isAlone && 'water'}
          text={t('watch.water.plus', { amount })}
          label={t('watch.water.add', { amount })}
          accent={accents.water}
          solid
          onPress={glass.add}
        />
        {glass.undo && <Key icon="undo" label={t('watch.undo')} onPress={glass.undo} />}
        {!glass.undo && parked > 0 && (
          <Key
            icon="warning"
            label={t('watch.refused.title')}
            accent={colors.caution}
            onPress={() => navigation.navigate('Refused')}
          />
        )}
      </Band>
    </Face>
  );
}
