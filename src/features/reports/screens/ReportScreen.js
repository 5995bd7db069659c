import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { weekOf } from '#src/core/reports/weekReport.js';
import {
  Card,
  MedicalNotice,
  Notice,
  Row,
  Rows,
  Screen,
  Section,
  Text,
  Waiting,
} from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { isPattern, subjectAccent, subjectName } from '#src/shared/i18n/summaryText.js';
import { Patterns } from '#src/shared/outcomes/Patterns.js';
import { colors } from '#src/shared/theme/index.js';
import { WeekChart } from '../components/WeekChart.js';
import { findingTexts } from '../components/findingText.js';
import { useReport } from '../hooks/useReports.js';

function Overview({ report: { weekStart, avgScore, scoredDays, chart } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card testID="overview">
      {avgScore === null ? (
        <View>
          <Text variant="heading">{t('reports.noScore')}</Text>
          <Text variant="soft">{t('reports.noScoreText')}</Text>
        </View>
      ) : (
        <View>
          <Text variant="overline">{t('reports.average')}</Text>
          <Text variant="display" color={colors.brand}>
            {format.number(avgScore)}
          </Text>
          <Text variant="caption">{t('reports.days', { count: scoredDays })}</Text>
        </View>
      )}
      {chart && chart.subject !== 'score' && (
        <Text variant="overline" color={format.accent(chart.subject)}>
          {format.name(chart.subject)}
        </Text>
      )}
      {chart && <WeekChart weekStart={weekStart} chart={chart} />}
    </Card>
  );
}

function Findings({ discoveries }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('reports.findings')}>
      <Card>
        {findingTexts({ t, format }, discoveries).map(({ subject, lines }) => (
          <View key={subject}>
            <Text variant="strong" color={subjectAccent(format, subject)}>
              {subjectName({ t, format }, subject)}
            </Text>
            {lines.map((line) => (
              <Text key={line} variant="soft">
                {line}
              </Text>
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}

function Averages({ averages }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('reports.averages')}>
      <Rows>
        {averages.map(({ metric, mean, days }) => (
          <Row
            key={metric}
            icon={format.icon(metric)}
            accent={format.accent(metric)}
            title={format.name(metric)}
            detail={t('reports.days', { count: days })}
            value={format.value(metric, mean)}
          />
        ))}
      </Rows>
    </Section>
  );
}

export function ReportScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const report = useReport(route.params.weekStart);
  if (!report) {
    return (
      <Screen leave="back" title={t('reports.weekly')}>
        {report === null ? <Notice text={t('reports.empty.week')} /> : <Waiting />}
      </Screen>
    );
  }
  const { from, to } = weekOf(report.weekStart);
  const patterns = report.discoveries.filter(isPattern);
  return (
    <Screen leave="back" overline={t('reports.weekly')} title={format.dayRange(from, to)}>
      <Overview report={report} />
      {report.discoveries.length > patterns.length && <Findings discoveries={report.discoveries} />}
      {patterns.length > 0 && (
        <Section title={t('reports.patterns.title')}>
          <Card>
            <Patterns patterns={patterns} />
          </Card>
        </Section>
      )}
      {report.averages.length > 0 && <Averages averages={report.averages} />}
      <MedicalNotice />
    </Screen>
  );
}
