import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shareFile } from '../../../services/files/files';
import { Confirm, Row, Rows } from '../../../shared/components/index.js';
import { useAccount, useAttempt } from '../../../shared/hooks/index.js';
import { colors } from '../../../shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';

export function MoreActions({ experiment, days, isOver }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { account } = useAccount();
  const { abandon, remove } = useExperimentActions();
  const [asking, setAsking] = useState(false);
  const { targetMetric: metric, startDate } = experiment.data;
  const ending = isOver ? 'remove' : 'abandon';

  const name = `${account.sample ? 'sample-' : ''}experiment-${metric}-${startDate}.csv`;
  const exportDays = () =>
    attempt(async () => {
      const { daysAsCsv } = await import('../../../services/files/formats.js');
      await shareFile({ name, type: 'text/csv', text: daysAsCsv(metric, days) });
    });

  function end() {
    setAsking(false);
    if (isOver) navigation.goBack();
    return isOver ? remove(experiment) : abandon(experiment);
  }

  return (
    <>
      <Rows>
        {!isOver && (
          <Row icon="bell" title={t('experiments.reminders.title')} onPress={() => navigation.navigate('Reminders')} />
        )}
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
