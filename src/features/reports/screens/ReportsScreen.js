import { useTranslation } from 'react-i18next';
import { Blank, Button, MedicalNotice, Screen, Waiting } from '#src/shared/components/index.js';
import { ReportCard } from '../components/ReportCard.js';
import { useReports } from '../hooks/useReports.js';

const renderItem = ({ item }) => <ReportCard report={item} />;
const keyExtractor = ({ weekStart }) => weekStart;

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const { reports, searching, showEarlier } = useReports();
  const earlier = showEarlier && (
    <Button kind="secondary" label={t('reports.earlier')} busy={searching} onPress={showEarlier} />
  );
  return (
    <Screen
      leave="back"
      title={t('reports.title')}
      list={{ data: reports, renderItem, keyExtractor, ListFooterComponent: earlier }}
    >
      <MedicalNotice />
      {reports === null && <Waiting />}
      {reports?.length === 0 && (
        <Blank icon="chart" title={t('reports.empty.title')} text={t('reports.empty.text')}>
          <Button
            kind="secondary"
            icon="file"
            label={t('data.import.title')}
            onPress={() => navigation.navigate('Import')}
          />
        </Blank>
      )}
    </Screen>
  );
}
