// Every habit with a finished round, grouped by what the user decided.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latestFinishedRounds } from '#src/core/experiments/habits.js';
import { DECISIONS } from '#src/core/records/limits.js';
import { Blank, Button, Screen, Section, Text } from '#src/shared/components/index.js';
import { useRecordsOf, useToday } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { DecisionSheet } from '../components/Decision.js';
import { HabitCard } from '../components/ExperimentCard.js';
import { PrintButton } from '../components/PrintButton.js';
import { RangeBar } from '../components/RangeBar.js';
import { pair } from '../components/experimentText.js';
import { useDecisions } from '../hooks/useDecisions.js';

const GROUPS = [...DECISIONS, 'undecided'];

function listRows(finished, decisionOf) {
  const rows = finished.map((experiment) => {
    const { decision = 'undecided', note } = decisionOf(experiment);
    return { key: experiment.id, experiment, note, group: decision };
  });
  return GROUPS.flatMap((wanted) =>
    rows.filter(({ group }) => group === wanted).map((row, index) => ({ ...row, first: index === 0 })),
  );
}

function HabitRow({ row: { experiment, note, group, first }, onDecide }) {
  const { t } = useTranslation();
  const label = t(group === 'undecided' ? 'results.decision.decide' : 'results.decision.change');
  const renderMore = ({ result }) => (
    <>
      {result.range && <RangeBar result={result} />}
      {note ? <Text>{t('results.decision.quoted', { note })}</Text> : null}
      <Button
        small
        kind="secondary"
        icon="edit"
        label={label}
        spoken={pair(t, label, habitText(t, experiment.data))}
        onPress={() => onDecide(experiment)}
      />
    </>
  );
  const card = <HabitCard experiment={experiment} renderMore={renderMore} />;
  return first ? <Section title={t(`results.decision.${group}`)}>{card}</Section> : card;
}

export function WhatWorksScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const experiments = useRecordsOf('experiment');
  const decisionOf = useDecisions();
  const [deciding, setDeciding] = useState(null);
  const finished = useMemo(() => latestFinishedRounds(experiments, today), [experiments, today]);
  const rows = useMemo(() => listRows(finished, decisionOf), [finished, decisionOf]);
  const renderItem = ({ item }) => <HabitRow row={item} onDecide={setDeciding} />;
  const start = (
    <Button icon="plus" label={t('experiments.new.title')} onPress={() => navigation.navigate('NewExperiment')} />
  );
  return (
    <Screen
      leave="back"
      title={t('results.works.title')}
      list={{ data: rows, renderItem, initialNumToRender: 2, maxToRenderPerBatch: 2, windowSize: 3 }}
      footer={rows.length > 0 ? <PrintButton rows={rows} /> : start}
    >
      {rows.length === 0 && (
        <Blank icon="experiment" title={t('results.works.empty')} text={t('results.works.intro')} />
      )}
      {deciding && <DecisionSheet experiment={deciding} onClose={() => setDeciding(null)} />}
    </Screen>
  );
}
