import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WINDOW_DAYS } from '../../../core/experiments/windows.js';
import { Icon, Section, Text, Touch } from '../../../shared/components/index.js';
import { useToday } from '../../../shared/hooks/index.js';
import { colors, corners, layout, surfaces, tinted } from '../../../shared/theme/index.js';
import { useWords } from '../hooks/useWords.js';
import { DaySheet } from './DaySheet.js';
import { dayRemarks } from './dayWords.js';
import { ANSWER_LOOKS } from './looks.js';

/** "Kept: 11 · Partly: 1 · Missed: 1 · No check-in: 1", over the days so far. */
export function adherenceText({ t }, { adherence, result }) {
  const unanswered = result.day - adherence.kept - adherence.partly - adherence.missed;
  const counts = Object.entries({ ...adherence, unanswered }).filter(([answer, days]) => days > 0 || answer === 'kept');
  return counts
    .map(([answer, days]) => t('experiments.tally', { label: t(`experiments.answers.${answer}`), days }))
    .join(' · ');
}

export function HabitStrip({ experiment, assessment }) {
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const [openDate, setOpenDate] = useState(null);
  const days = assessment.days.filter(({ window }) => window === 'test');
  return (
    <Section title={t('experiments.habitSection')}>
      <View style={styles.strip}>
        {days.map((day) => {
          const look = ANSWER_LOOKS[day.answer];
          const counter = t('experiments.dayOf', { day: day.number, total: WINDOW_DAYS });
          return (
            <Touch
              key={day.date}
              label={format.list([counter, format.day(day.date), ...dayRemarks(words, day)])}
              onPress={() => setOpenDate(day.date)}
              style={styles.slot}
            >
              <View
                style={[
                  surfaces.well,
                  layout.centre,
                  styles.cell,
                  day.date > today && styles.ahead,
                  look && tinted(look.accent),
                  day.date === today && styles.today,
                ]}
              >
                <Text variant="caption" maxFontSizeMultiplier={1.3} style={day.reason && styles.setAside}>
                  {day.number}
                </Text>
                <View style={styles.mark}>
                  {look && <Icon name={look.icon} color={look.accent} size={16} weight={2.6} />}
                </View>
                {day.note ? <View style={styles.noted} /> : null}
              </View>
            </Touch>
          );
        })}
      </View>
      <View style={layout.tight}>
        <Text variant="label" color={colors.text}>
          {adherenceText(words, assessment)}
        </Text>
        <Text variant="caption">{t('experiments.adherenceNote')}</Text>
      </View>
      {openDate && (
        <DaySheet
          experiment={experiment}
          day={days.find(({ date }) => date === openDate)}
          onClose={() => setOpenDate(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  slot: { width: '14.28%', padding: 3 },
  cell: { minHeight: 48, borderRadius: corners.small },
  ahead: { backgroundColor: colors.ground },
  today: { borderColor: colors.text },
  mark: { height: 16 },
  setAside: { textDecorationLine: 'line-through' },
  noted: { position: 'absolute', top: 4, right: 4, width: 5, height: 5, borderRadius: 3, backgroundColor: colors.soft },
});
