// Every day from day 1 with its check-in. In a coin-flip round this is also the plan, seen ahead.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { takesCheckIn } from '#src/core/experiments/dayAsks.js';
import { CHECK_IN_ANSWERS } from '#src/core/records/limits.js';
import { Icon, Section, Text, Touch } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { colors, corners, layout, space, surfaces, tinted } from '#src/shared/theme/index.js';
import { useProgress } from '../hooks/useProgress.js';
import { answerText } from './CheckIn.js';
import { DaySheet } from './DaySheet.js';
import { ANSWER_LOOKS } from './looks.js';

const WEEK_DAYS = 7;

/** "Kept: 11 · Partly: 1 · Missed: 1 · No check-in: 1" */
function tallyText(t, design, days) {
  const count = (wanted) => days.filter(({ answer = 'unanswered' }) => answer === wanted).length;
  return [...CHECK_IN_ANSWERS, 'unanswered']
    .filter((answer) => answer === 'kept' || count(answer) > 0)
    .map((answer) => t('experiments.tally', { label: answerText(t, design, answer), days: count(answer) }))
    .join(' · ');
}

function DayCell({ design, day, accent, onPress }) {
  const { t, format } = useWording();
  const today = useToday();
  const isPlan = design.kind === 'coin_flip';
  const isSolid = isPlan && day.side === 'habit';
  const look = ANSWER_LOOKS[day.answer];
  const spoken = [
    t('experiments.dayOf', { day: day.number, total: design.length }),
    format.day(day.date, 'weekday'),
    isPlan && t(`experiments.sides.${day.side}`),
    day.answer && answerText(t, design, day.answer),
    day.reason && t(`experiments.reasons.${day.reason}`),
    day.note,
  ];
  const ink = isSolid ? colors.ground : colors.soft;
  return (
    <Touch label={format.list(spoken.filter(Boolean))} onPress={onPress} style={styles.slot}>
      <View style={[styles.frame, day.date === today && styles.today]}>
        <View
          style={[
            surfaces.well,
            layout.centre,
            styles.cell,
            (isPlan || day.date > today) && styles.empty,
            !isPlan && look && tinted(look.accent),
            isSolid && { backgroundColor: accent, borderColor: accent },
          ]}
        >
          <Text variant="label" color={ink} maxFontSizeMultiplier={1.3} style={day.reason && styles.setAside}>
            {Number(day.date.slice(8))}
          </Text>
          {look && <Icon name={look.icon} color={isSolid ? ink : look.accent} size={14} weight={2.8} />}
          {day.note ? <View style={[styles.noted, { backgroundColor: ink }]} /> : null}
        </View>
      </View>
    </Touch>
  );
}

function PlanLegend({ accent }) {
  const { t } = useWording();
  const swatches = { habit: { backgroundColor: accent, borderColor: accent }, baseline: null };
  return (
    <View style={[layout.wrap, styles.legend]} aria-hidden>
      {Object.entries(swatches).map(([side, swatch]) => (
        <View key={side} style={layout.wrap}>
          <View style={[styles.swatch, swatch]} />
          <Text variant="label">{t(`experiments.sides.${side}`)}</Text>
        </View>
      ))}
    </View>
  );
}

export function HabitStrip({ experiment }) {
  const { t, format } = useWording();
  const today = useToday();
  const progress = useProgress(experiment);
  const [openDate, setOpenDate] = useState(null);
  if (!progress) return null;

  const { metric, design, notes } = progress;
  const { status, abandonedOn = design.startDate } = experiment.data;
  const isPlan = design.kind === 'coin_flip';
  const days = design.days
    .filter(({ date }) => takesCheckIn(design, date))
    .map((day) => ({ ...day, ...notes[day.date] }))
    .filter(({ date, answer, note }) => status === 'active' || date < abandonedOn || answer || note);
  if (days.length === 0) return null;

  const past = days.filter(({ date, answer }) => date < today || answer);
  const accent = format.accent(metric);
  return (
    <Section title={t(isPlan ? 'experiments.plan.section' : 'experiments.habitSection')}>
      <View style={styles.strip}>
        {design.days.slice(-WEEK_DAYS).map(({ date }) => (
          <Text key={date} aria-hidden variant="caption" centred style={styles.slot}>
            {format.day(date, 'initial', false)}
          </Text>
        ))}
        {days.map((day) => (
          <DayCell key={day.date} {...{ design, day, accent }} onPress={() => setOpenDate(day.date)} />
        ))}
      </View>
      {isPlan && <PlanLegend accent={accent} />}
      <View style={layout.tight}>
        {past.length > 0 && (
          <Text variant="label" color={colors.text}>
            {tallyText(t, design, past)}
          </Text>
        )}
        <Text variant="caption">{t(isPlan ? 'experiments.plan.note' : 'experiments.adherenceNote')}</Text>
      </View>
      {openDate && <DaySheet experiment={experiment} date={openDate} onClose={() => setOpenDate(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  slot: { width: '14.28%' },
  frame: { padding: 1.5, borderWidth: 1.5, borderColor: 'transparent', borderRadius: corners.small + 3 },
  today: { borderColor: colors.text },
  cell: { minHeight: 46, borderRadius: corners.small },
  empty: { backgroundColor: colors.ground },
  setAside: { textDecorationLine: 'line-through' },
  noted: { position: 'absolute', top: 4, right: 4, width: 5, height: 5, borderRadius: 3 },
  legend: { columnGap: space.lg },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1, borderColor: colors.outline },
});
