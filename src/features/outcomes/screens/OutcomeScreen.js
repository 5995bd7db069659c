import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { retireWrite } from '#src/core/outcomes.js';
import { readingDate } from '#src/core/score.js';
import { Blank, Button, Card, DayPicker, Notice, Row, Rows, Screen } from '#src/shared/components/index.js';
import { useFormat, useMetricTable, useSave, useToday } from '#src/shared/hooks/index.js';
import { DayEntry } from '#src/shared/outcomes/DayEntry.js';
import { Trend } from '#src/shared/outcomes/Trend.js';
import { EditOutcome } from '../components/EditOutcome.js';
import { ExportDays } from '../components/ExportDays.js';

function Outcome({ navigation, row: { key: metric, own, night, retired, accent } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSave();
  const latest = readingDate(metric, useToday());
  const [picked, setPicked] = useState(null);
  const [editing, setEditing] = useState(false);
  // It follows today until another day is picked.
  const day = picked ?? latest;
  const weekday = format.day(day, 'weekday');

  return (
    <Screen leave="back" title={format.name(metric)} accent={accent}>
      {retired && (
        <Notice text={t('outcomes.isRetired')}>
          <Button
            small
            kind="secondary"
            label={t('outcomes.bringBack')}
            onPress={() => save(retireWrite(metric, false))}
          />
        </Notice>
      )}
      <DayPicker
        strings={night ? 'today.sleep' : 'today.day'}
        value={day}
        max={latest}
        onChange={(next) => setPicked(next >= latest ? null : next)}
      />
      {own && !retired && (
        <Card accent={accent}>
          <DayEntry guarded metric={metric} date={day} label={night ? t('data.nightOf', { date: weekday }) : weekday} />
        </Card>
      )}
      <Trend metric={metric} until={day} firstSpan="quarter" />
      <Rows>
        {!retired && (
          <Row
            icon="experiment"
            title={t('outcomes.test')}
            onPress={() => navigation.navigate('NewExperiment', { metric })}
          />
        )}
        <Row
          icon="calendar"
          title={t('data.entry.title')}
          onPress={() => navigation.navigate('DataEntry', { metric, until: day })}
        />
        <Row icon="file" title={t('data.import.title')} onPress={() => navigation.navigate('Import')} />
        <ExportDays metric={metric} />
        {own && <Row icon="edit" title={t('outcomes.edit')} onPress={() => setEditing(true)} />}
        {own && !retired && (
          <Row
            icon="pause"
            title={t('outcomes.retire')}
            detail={t('outcomes.retireDetail')}
            trailing={null}
            onPress={async () => (await save(retireWrite(metric, true))) && navigation.goBack()}
          />
        )}
      </Rows>
      {editing && <EditOutcome metric={metric} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

/** Any metric's history with its experiments, and for an own outcome its entry and settings. */
export function OutcomeScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const table = useMetricTable();
  if (Object.hasOwn(table, params.metric)) return <Outcome navigation={navigation} row={table[params.metric]} />;
  return (
    <Screen leave="back" title={t('outcomes.title')}>
      <Blank icon="star" title={t('errors.not_found')} />
    </Screen>
  );
}
