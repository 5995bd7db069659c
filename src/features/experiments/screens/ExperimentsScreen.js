import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stateOf } from '#src/core/experiments/rounds.js';
import { latestFinishedRounds } from '#src/core/experiments/habits.js';
import { Blank, Button, Row, Rows, Screen, Section } from '#src/shared/components/index.js';
import { useRecordsOf, useToday } from '#src/shared/hooks/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { ExperimentCard } from '../components/ExperimentCard.js';
import { RunningCard } from '../components/RunningCard.js';

const GROW = { flexGrow: 1 };
const TOOLS = [
  { icon: 'edit', label: 'data.entry.title', route: 'DataEntry' },
  { icon: 'file', label: 'data.import.title', route: 'Import' },
  { icon: 'star', label: 'outcomes.title', route: 'Outcomes' },
];

const oldestFirst = (a, b) => a.data.startDate.localeCompare(b.data.startDate);

const rowsOf = (group, members) =>
  members.map((experiment, index) => ({ key: experiment.id, experiment, group, first: index === 0 }));

// What is under way comes first, and the links before the past, which may be years long. A habit's rounds share a card.
function listRows(experiments, today) {
  const groups = { running: [], scheduled: [], abandoned: [], completed: [] };
  for (const experiment of [...experiments].sort(oldestFirst)) groups[stateOf(experiment, today)].push(experiment);
  const past = [...latestFinishedRounds(groups.completed, today), ...groups.abandoned].sort(oldestFirst).reverse();
  return [
    ...rowsOf('running', groups.running),
    ...rowsOf('scheduled', groups.scheduled),
    { key: 'links', hasResults: groups.completed.length > 0 },
    ...rowsOf('past', past),
  ];
}

function Links({ hasResults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={layout.stack}>
      {hasResults && (
        <Rows>
          <Row
            icon="check"
            accent={colors.brand}
            title={t('results.works.title')}
            detail={t('results.works.intro')}
            onPress={() => navigation.navigate('WhatWorks')}
          />
        </Rows>
      )}
      <View style={layout.wrap}>
        {TOOLS.map(({ icon, label, route }) => (
          <Button
            key={route}
            small
            kind="secondary"
            style={GROW}
            icon={icon}
            label={t(label)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </View>
  );
}

function ListRow({ experiment, group, first }) {
  const { t } = useTranslation();
  const card = group === 'past' ? <ExperimentCard experiment={experiment} /> : <RunningCard experiment={experiment} />;
  return first ? <Section title={t(`results.groups.${group}`)}>{card}</Section> : card;
}

const renderItem = ({ item: { key, ...row } }) => (row.experiment ? <ListRow {...row} /> : <Links {...row} />);

export function ExperimentsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const experiments = useRecordsOf('experiment');
  const rows = useMemo(() => listRows(experiments, today), [experiments, today]);
  return (
    <Screen
      overline={t('results.tagline')}
      title={t('common.tabs.experiments')}
      list={{ data: rows, renderItem, initialNumToRender: 4, maxToRenderPerBatch: 2, windowSize: 3 }}
      footer={
        <Button icon="plus" label={t('experiments.new.title')} onPress={() => navigation.navigate('NewExperiment')} />
      }
    >
      {experiments.length === 0 && (
        <Blank icon="experiment" title={t('results.empty.title')} text={t('results.empty.text')} />
      )}
    </Screen>
  );
}
