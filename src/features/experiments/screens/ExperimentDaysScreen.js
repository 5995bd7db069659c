// The chart as a list: all 28 days, each of which can be checked in, corrected or set aside.
import { useState } from 'react';
import { Row, Rows, Screen, Section, Text } from '../../../shared/components/index.js';
import { habitText } from '../../../shared/i18n/resultWords.js';
import { accents } from '../../../shared/theme/index.js';
import { DaySheet } from '../components/DaySheet.js';
import { Missing } from '../components/Missing.js';
import { dayRemarks, dayTitle } from '../components/dayWords.js';
import { useAssessment, useExperiment } from '../hooks/useExperiment.js';
import { useWords } from '../hooks/useWords.js';

function Days({ experiment }) {
  const words = useWords();
  const { t, format } = words;
  const days = useAssessment(experiment)?.days ?? [];
  const [openDate, setOpenDate] = useState(null);
  const metric = experiment.data.targetMetric;
  return (
    <Screen
      leave="back"
      accent={accents[metric]}
      overline={habitText(t, experiment.data)}
      title={t('results.days.title')}
    >
      <Text variant="soft">{t('results.days.intro')}</Text>
      {['baseline', 'test'].map((window) => (
        <Section key={window} title={t(`results.sides.${window}`)}>
          <Rows>
            {days
              .filter((day) => day.window === window)
              .map((day) => (
                <Row
                  key={day.date}
                  title={dayTitle(words, metric, day)}
                  detail={dayRemarks(words, day).join(' · ')}
                  value={day.value === undefined ? undefined : format.value(metric, day.value)}
                  onPress={() => setOpenDate(day.date)}
                />
              ))}
          </Rows>
        </Section>
      ))}
      {openDate && (
        <DaySheet
          experiment={experiment}
          day={days.find(({ date }) => date === openDate)}
          onClose={() => setOpenDate(null)}
        />
      )}
    </Screen>
  );
}

export function ExperimentDaysScreen({ route }) {
  const experiment = useExperiment(route.params.id);
  return experiment ? <Days experiment={experiment} /> : <Missing />;
}
