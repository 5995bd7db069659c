import { View } from 'react-native';
import { isLookBack, stateOf } from '../../../core/experiments/assess.js';
import { windowsOf } from '../../../core/experiments/windows.js';
import { Card, Icon, Tag, Text } from '../../../shared/components/index.js';
import { useToday } from '../../../shared/hooks/index.js';
import { habitText, resultWords } from '../../../shared/i18n/resultWords.js';
import { accents, colors, layout } from '../../../shared/theme/index.js';
import { useResult, useRevisedFrom } from '../hooks/useExperiment.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useWords } from '../hooks/useWords.js';
import { verdictLook } from './looks.js';

function Summary({ experiment, look, headline, detail, revised, ...touch }) {
  const { t, format } = useWords();
  const { open } = useExperimentActions();
  const { targetMetric: metric, startDate } = experiment.data;
  const habit = habitText(t, experiment.data);
  const when = t('experiments.pair', {
    first: t(`metrics.${metric}`),
    second: format.dayRange(startDate, windowsOf(startDate).endDate),
  });
  const tags = [isLookBack(experiment) && t('results.lookBack'), revised && t('results.revised')].filter(Boolean);
  return (
    <Card
      label={format.list([habit, when, headline, detail, ...tags].filter(Boolean))}
      onPress={() => open(experiment.id)}
      {...touch}
    >
      <View style={layout.tight}>
        <Text variant="overline" color={accents[metric]}>
          {when}
        </Text>
        <Text variant="strong">{habit}</Text>
      </View>
      <View style={layout.row}>
        <Icon name={look.icon} color={look.accent} />
        <View style={layout.fill}>
          <Text variant="strong" color={look.accent}>
            {headline}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
      </View>
      {tags.length > 0 && (
        <View style={layout.wrap}>
          {tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </View>
      )}
    </Card>
  );
}

function Finished(card) {
  const words = useWords();
  const result = useResult(card.experiment);
  const revised = useRevisedFrom(card.experiment, result?.verdict);
  if (!result?.verdict)
    return (
      <Summary
        {...card}
        look={{ icon: 'level', accent: colors.faint }}
        headline={words.t('common.loading')}
        detail=" "
      />
    );
  const { headline, sureness } = resultWords(words, card.experiment.data.targetMetric, result);
  return <Summary {...card} look={verdictLook(result)} headline={headline} detail={sureness} revised={revised} />;
}

/** An experiment that is not running: scheduled, finished or abandoned. */
export function ExperimentCard(card) {
  const { t, format } = useWords();
  const state = stateOf(card.experiment, useToday());
  const { startDate, lostConflict } = card.experiment.data;
  if (state === 'completed') return <Finished {...card} />;
  if (state === 'scheduled') {
    const headline = t('experiments.startsOn', { date: format.day(startDate, 'weekday') });
    return <Summary {...card} look={{ icon: 'calendar', accent: colors.text }} headline={headline} />;
  }
  const look = { icon: lostConflict ? 'warning' : 'close', accent: lostConflict ? colors.caution : colors.soft };
  return (
    <Summary
      {...card}
      look={look}
      headline={t('results.abandoned')}
      detail={lostConflict && t('results.lostConflict')}
    />
  );
}
