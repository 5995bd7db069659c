// The first step: which outcome a habit should move.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IDEAS } from '#src/core/experiments/starters.js';
import { METRIC_NAMES, PRESETS } from '#src/core/metrics.js';
import { Button, Icon, Screen, Section, Text, Touch } from '#src/shared/components/index.js';
import { useMetricTable, useOutcomes, useWording } from '#src/shared/hooks/index.js';
import { NewOutcomeSheet } from '#src/shared/outcomes/NewOutcomeSheet.js';
import { keyNamed } from '#src/shared/outcomes/keyNamed.js';
import { colors, layout, space, surfaces, useFontScale } from '#src/shared/theme/index.js';
import { IdeaSheet } from './IdeaSheet.js';

const NARROWEST_TILE = 159;

function Tile({ label, icon, accent, onPress }) {
  const flexBasis = NARROWEST_TILE * useFontScale();
  return (
    <Touch label={label} onPress={onPress} style={[surfaces.well, styles.tile, { flexBasis }, !accent && styles.other]}>
      <Icon name={icon} color={accent ?? colors.soft} />
      <Text variant="label" color={accent ? colors.text : colors.soft} style={layout.fill}>
        {label}
      </Text>
    </Touch>
  );
}

// The presets, unless the user has retired one or has an outcome of that name, and then the user's own.
function useOwnKeys(format) {
  const table = useMetricTable();
  const own = useOutcomes().map(({ key }) => key);
  const isOnOffer = (key) => (table[key] ? own.includes(key) : !keyNamed(format.name(key), { table, format }));
  const presets = new Set([...Object.keys(IDEAS).filter((key) => format.describe(key).own), ...Object.values(PRESETS)]);
  return [...new Set([...[...presets].filter(isOnOffer), ...own])];
}

export function QuestionStep({ onChoose, onIdea }) {
  const { t, format } = useWording();
  const ownKeys = useOwnKeys(format);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const tiles = (metrics) =>
    metrics.map((metric) => (
      <Tile
        key={metric}
        label={format.name(metric)}
        icon={format.icon(metric)}
        accent={format.accent(metric)}
        onPress={() => onChoose(metric)}
      />
    ));

  return (
    <Screen
      leave="close"
      title={t('experiments.question.title')}
      action={
        <Button
          small
          kind="secondary"
          accent={colors.brand}
          icon="experiment"
          label={t('experiments.new.ideas')}
          style={styles.ideas}
          onPress={() => setSheet('ideas')}
        />
      }
    >
      <Text variant="soft">{t('experiments.question.intro')}</Text>
      {['rating', 'number'].map((kind) => (
        <Section key={kind} title={t(`experiments.question.${kind}`)}>
          <View style={styles.tiles}>
            {tiles(ownKeys.filter((key) => format.describe(key).kind === kind))}
            <Tile icon="plus" label={t(`experiments.question.other.${kind}`)} onPress={() => setSheet(kind)} />
          </View>
        </Section>
      ))}
      <Section title={t('experiments.question.builtIn')}>
        <View style={styles.tiles}>{tiles(METRIC_NAMES)}</View>
      </Section>
      {sheet === 'ideas' && <IdeaSheet metrics={[...ownKeys, ...METRIC_NAMES]} onChoose={onIdea} onClose={close} />}
      {sheet && sheet !== 'ideas' && <NewOutcomeSheet kind={sheet} onMade={onChoose} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ideas: { flexShrink: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 52,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  other: { backgroundColor: colors.ground, borderColor: colors.outline, borderStyle: 'dashed' },
});
