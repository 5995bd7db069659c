import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stateOf } from '../../../core/experiments/assess.js';
import { Blank, Button, Screen, Section } from '../../../shared/components/index.js';
import { useRecordsOf, useToday } from '../../../shared/hooks/index.js';
import { layout } from '../../../shared/theme/index.js';
import { ExperimentCard } from '../components/ExperimentCard.js';
import { RunningCard } from '../components/RunningCard.js';

const GROUPS = ['running', 'scheduled', 'past'];
const GROW = { flexGrow: 1 };

function listRows(experiments, today) {
  const newestFirst = [...experiments].sort((a, b) => b.data.startDate.localeCompare(a.data.startDate));
  const states = newestFirst.map((experiment) => stateOf(experiment, today));
  return GROUPS.flatMap((group) => {
    const members = newestFirst.filter(
      (_, index) => (GROUPS.includes(states[index]) ? states[index] : 'past') === group,
    );
    if (group === 'scheduled') members.reverse();
    return members.map((experiment, index) => ({ key: experiment.id, experiment, group, first: index === 0 }));
  });
}

function ListRow({ experiment, group, first }) {
  const { t } = useTranslation();
  const card =
    group === 'running' ? <RunningCard experiment={experiment} /> : <ExperimentCard experiment={experiment} />;
  return first ? <Section title={t(`results.groups.${group}`)}>{card}</Section> : card;
}

const renderItem = ({ item: { key, ...row } }) => <ListRow {...row} />;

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
      {rows.length === 0 && <Blank icon="experiment" title={t('results.empty.title')} text={t('results.empty.text')} />}
      <View style={layout.wrap}>
        <Button
          small
          kind="secondary"
          style={GROW}
          icon="edit"
          label={t('data.entry.title')}
          onPress={() => navigation.navigate('DataEntry')}
        />
        <Button
          small
          kind="secondary"
          style={GROW}
          icon="file"
          label={t('data.import.title')}
          onPress={() => navigation.navigate('Import')}
        />
      </View>
    </Screen>
  );
}
