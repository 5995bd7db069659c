import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { weekOf } from '#src/core/reports/weekReport.js';
import { Card, Icon, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { subjectName } from '#src/shared/i18n/summaryText.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { findingTexts } from './findingText.js';

const FINDINGS_SHOWN = 2;

export function ReportCard({ report: { weekStart, avgScore, discoveries } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dates = format.dayRange(weekStart, weekOf(weekStart).to);
  const scoreName = t(avgScore === null ? 'reports.noScore' : 'reports.average');
  const score = avgScore === null ? null : format.number(avgScore);
  const wording = { t, format };
  const findings = findingTexts(wording, discoveries)
    .slice(0, FINDINGS_SHOWN)
    .map(({ subject, lines }) => t('reports.finding', { subject: subjectName(wording, subject), text: lines[0] }));
  return (
    <Card
      label={format.list([dates, scoreName, score, ...findings].filter(Boolean))}
      onPress={() => navigation.navigate('Report', { weekStart })}
      testID="report"
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong">{dates}</Text>
          <Text variant="caption">{scoreName}</Text>
        </View>
        {score && (
          <Text variant="figure" color={colors.brand}>
            {score}
          </Text>
        )}
        <Icon name="forward" color={colors.faint} size={16} />
      </View>
      {findings.map((text) => (
        <Text key={text} variant="soft">
          {text}
        </Text>
      ))}
    </Card>
  );
}
