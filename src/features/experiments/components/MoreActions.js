import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shareFile } from '#src/services/files/files.js';
import { Confirm, Row, Rows } from '#src/shared/components/index.js';
import { useAccount, useAttempt, useWording } from '#src/shared/hooks/index.js';
import { colors } from '#src/shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';

export function MoreActions({ assessment, isOver }) {
  const { t, format } = useWording();
  const { experiment } = assessment;
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { account } = useAccount();
  const { abandon, edit, remove } = useExperimentActions();
  const [asking, setAsking] = useState(false);
  const { targetMetric: metric, startDate } = experiment.data;
  const ending = isOver ? 'remove' : 'abandon';

  const name = `${account.sample ? 'sample-' : ''}experiment-${metric}-${startDate}.csv`;
  const exportDays = () =>
    attempt(async () => {
      const { daysAsCsv } = await import('#src/services/files/formats.js');
      const column = { metric: format.describe(metric), name: format.name(metric), units: format.units };
      await shareFile({ name, type: 'text/csv', text: daysAsCsv(assessment, column) });
    });

  function end() {
    setAsking(false);
    if (isOver) navigation.goBack();
    return isOver ? remove(experiment) : abandon(experiment, t('results.abandoned'));
  }

  return (
    <>
      <Rows>
        {!isOver && <Row icon="edit" title={t('experiments.edit.title')} onPress={() => edit(experiment)} />}
        {!isOver && (
          <Row icon="bell" title={t('experiments.reminders.title')} onPress={() => navigation.navigate('Reminders')} />
        )}
        <Row
          icon="chart"
          title={format.name(metric)}
          detail={t('outcomes.trend.title')}
          onPress={() => navigation.navigate('Outcome', { metric })}
        />
        <Row icon="file" title={t('results.exportDays')} trailing={null} onPress={exportDays} />
        <Row icon="info" title={t('results.method.title')} onPress={() => navigation.navigate('ExperimentMethod')} />
        <Row
          icon={isOver ? 'trash' : 'close'}
          accent={colors.bad}
          title={t(`results.${ending}.action`)}
          trailing={null}
          onPress={() => setAsking(true)}
        />
      </Rows>
      {asking && (
        <Confirm
          title={t(`results.${ending}.title`)}
          message={t(`results.${ending}.text`)}
          action={t(`results.${ending}.action`)}
          onConfirm={end}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
