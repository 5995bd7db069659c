// The chart as a list: each side's days, which can be checked in, corrected or set aside.
import { useState } from 'react';
import { Row, Rows, Screen, Section, Text } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { DaySheet } from '../components/DaySheet.js';
import { Missing } from '../components/Missing.js';
import { dayRemarks, dayTitle, sidesOf } from '../components/experimentText.js';
import { useAssessment, useExperiment } from '../hooks/useExperiment.js';

function Sides({ assessment }) {
  const wording = useWording();
  const { t, format } = wording;
  const { experiment, design, days } = assessment;
  const metric = experiment.data.targetMetric;
  const [openDate, setOpenDate] = useState(null);
  const sides = sidesOf(wording, assessment).map(({ side, name }) => [name, days.filter((day) => day.side === side)]);
  return (
    <>
      {design.lag > 0 && <Text variant="soft">{t('results.nextDay')}</Text>}
      {sides
        .filter(([, ownDays]) => ownDays.length > 0)
        .map(([name, ownDays]) => (
          <Section key={name} title={name}>
            <Rows>
              {ownDays.map((day) => (
                <Row
                  key={day.date}
                  title={dayTitle(wording, metric, day)}
                  detail={dayRemarks(wording, day, design).join(' · ')}
                  value={day.value === undefined ? undefined : format.value(metric, day.value)}
                  onPress={() => setOpenDate(day.date)}
                />
              ))}
            </Rows>
          </Section>
        ))}
      {openDate && <DaySheet experiment={experiment} date={openDate} onClose={() => setOpenDate(null)} />}
    </>
  );
}

function Days({ experiment }) {
  const { t, format } = useWording();
  const assessment = useAssessment(experiment);
  return (
    <Screen
      leave="back"
      accent={format.accent(experiment.data.targetMetric)}
      overline={habitText(t, experiment.data)}
      title={t('results.days.title')}
    >
      <Text variant="soft">{t('results.days.intro')}</Text>
      {assessment && <Sides assessment={assessment} />}
    </Screen>
  );
}

export function ExperimentDaysScreen({ route }) {
  const experiment = useExperiment(route.params.id);
  return experiment ? <Days experiment={experiment} /> : <Missing />;
}
