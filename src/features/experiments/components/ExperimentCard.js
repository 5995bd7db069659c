import { View } from 'react-native';
import { isLookBack } from '#src/core/experiments/rounds.js';
import { Card, Icon, Tag, Text, Touch } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { resultTexts } from '#src/shared/i18n/resultText.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { useHabit } from '../hooks/useExperiment.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useRevisedFrom } from '../hooks/useRevisedFrom.js';
import { LastNight } from './LastNight.js';
import { basisText, experimentsOf, subjectLine } from './experimentText.js';
import { verdictLook } from './looks.js';

function Summary({ experiment, spanned = [experiment], look, headline, detail, tags = [], children, ...touch }) {
  const wording = useWording();
  const { t, format } = wording;
  const { open } = useExperimentActions();
  const habit = habitText(t, experiment.data);
  const subject = subjectLine(wording, spanned);
  const shownTags = [...tags, spanned.some(isLookBack) && t('results.lookBack')].filter(Boolean);
  return (
    <Card>
      <Touch
        label={format.list([habit, subject, headline, detail, ...shownTags].filter(Boolean))}
        onPress={() => open(experiment.id)}
        style={layout.stack}
        {...touch}
      >
        <View style={layout.tight}>
          <Text variant="overline" color={format.accent(experiment.data.targetMetric)}>
            {subject}
          </Text>
          <Text variant="strong">{habit}</Text>
        </View>
        {look && (
          <View style={layout.row}>
            <Icon name={look.icon} color={look.accent} />
            <View style={layout.fill}>
              <Text variant="strong" color={look.accent ?? colors.soft}>
                {headline}
              </Text>
              {detail ? <Text variant="soft">{detail}</Text> : null}
            </View>
          </View>
        )}
        {shownTags.length > 0 && (
          <View style={layout.wrap}>
            {shownTags.map((tag) => (
              <Tag key={tag} label={tag} />
            ))}
          </View>
        )}
      </Touch>
      {children}
    </Card>
  );
}

/** A finished round, with the result of its whole habit. `renderMore(habit)` adds to the card. */
export function HabitCard({ renderMore, ...card }) {
  const wording = useWording();
  const { t } = wording;
  const habit = useHabit(card.experiment);
  const awaited = habit?.rounds.find(({ awaitsLastNight }) => awaitsLastNight);
  const isRevised = useRevisedFrom(!awaited && habit?.counted.length === 1 ? habit.counted[0] : null);
  if (awaited) {
    return (
      <Summary {...card}>
        <LastNight assessment={awaited} />
      </Summary>
    );
  }
  if (!habit?.result) return <Summary {...card} look={{ icon: 'level' }} headline={t('common.loading')} detail=" " />;
  const { headline, sureness } = resultTexts(wording, card.experiment.data.targetMetric, habit.result);
  return (
    <Summary
      {...card}
      spanned={experimentsOf(habit.counted)}
      look={verdictLook(habit.result)}
      headline={headline}
      detail={sureness}
      tags={[basisText(t, habit), isRevised && t('results.revised')]}
    >
      {renderMore?.(habit)}
    </Summary>
  );
}

/** An experiment that is over: finished or abandoned. */
export function ExperimentCard(card) {
  const { t } = useWording();
  const { status, lostConflict } = card.experiment.data;
  if (status !== 'abandoned') return <HabitCard {...card} />;
  return (
    <Summary
      {...card}
      look={lostConflict ? { icon: 'warning', accent: colors.caution } : { icon: 'close' }}
      headline={t('results.abandoned')}
      detail={lostConflict && t('results.lostConflict')}
    />
  );
}
