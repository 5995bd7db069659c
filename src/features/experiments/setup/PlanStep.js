// The last step, and the whole of a next round: the design, the start and the reminder.
import { View } from 'react-native';
import { shiftDay } from '#src/core/days.js';
import { MIN_VALID_DAYS } from '#src/core/experiments/design.js';
import { isBaselineUnderWay } from '#src/core/experiments/newRound.js';
import { Button, Choices, Labelled, Notice, Rows, Screen, SwitchRow, Text } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { layout } from '#src/shared/theme/index.js';
import { AddDays, DataEnds } from '../components/DataGaps.js';
import { ReminderSwitches } from '../components/ReminderSwitches.js';
import { DesignCard } from './DesignCard.js';
import { StartField, rivalText, timingOf } from './StartField.js';
import { usePlan } from './usePlan.js';

function startLabel({ t, format }, proposal, today) {
  const { startDate } = proposal.data;
  const timing = timingOf(startDate, today);
  if (timing !== 'future') return t(`experiments.new.submit.${timing}`);
  const date = format.day(startDate);
  const isRecordingDue = isBaselineUnderWay(proposal, today) && !proposal.data.seriesId;
  if (isRecordingDue) return t('experiments.plan.recordThenStart', { date });
  return startDate === shiftDay(today, 1) ? t('experiments.plan.tomorrow') : t('experiments.new.startOn', { date });
}

// The main button is always a start that can work. What stands against the user's own date is said right above it.
function StartButtons({ plan: { chosen, suggested }, onStart }) {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const isShort = chosen.baseline?.spare < 0;
  const main = chosen.rival || isShort ? suggested : chosen;
  const days = MIN_VALID_DAYS + (chosen.baseline?.spare ?? 0);
  return (
    <>
      {main !== chosen && (
        <Notice
          tone="caution"
          text={
            chosen.rival
              ? rivalText(wording, chosen.rival)
              : t('experiments.plan.tooFew', { days, needed: MIN_VALID_DAYS })
          }
        />
      )}
      <Button label={startLabel(wording, main, today)} onPress={() => onStart(main.data)} />
      {isShort && !chosen.rival && (
        <Button small kind="quiet" label={t('experiments.plan.anyway')} onPress={() => onStart(chosen.data)} />
      )}
    </>
  );
}

function Designs({ plan: { kind, byKind, forecast, readings }, onChoose }) {
  const { t } = useWording();
  const isChoice = Object.keys(byKind).length > 1;
  return (
    <View {...(isChoice && { role: 'radiogroup', 'aria-label': t('experiments.plan.how') })} style={layout.stack}>
      {Object.entries(byKind).map(([each, { chosen }]) => (
        <DesignCard
          key={each}
          proposal={chosen}
          readings={readings}
          detectable={(each === 'coin_flip' ? forecast.coinFlip : forecast)?.detectable}
          chosen={each === kind}
          onChoose={isChoice ? () => each === kind || onChoose(each) : undefined}
        />
      ))}
    </View>
  );
}

function LagChoice({ metric, lag, onChange }) {
  const { t, format } = useWording();
  const unit = format.describe(metric).night ? 'night' : 'day';
  const label = t('experiments.plan.lag.question');
  return (
    <Labelled label={label} hint={t('experiments.plan.coinFlip.suits')}>
      <Choices
        even
        label={label}
        accent={format.accent(metric)}
        options={[0, 1].map((value) => ({ value, label: t(`experiments.plan.lag.${unit}${value}`) }))}
        value={lag}
        onChange={onChange}
      />
    </Labelled>
  );
}

function PlanForm({ plan, choices, choose, isRepeat }) {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const { chosen, suggested, delayedBy, forecast, keeping, kind } = plan;
  const { targetMetric: metric, direction = format.describe(metric).better, startDate, lag } = chosen.data;
  // Past days help only where they would be part of a baseline, and so not after an earlier round.
  const wantsPastDays = chosen.baseline?.have < MIN_VALID_DAYS && !chosen.data.seriesId && !delayedBy;
  const isWaitingForImport = wantsPastDays && keeping.endsOn;
  return (
    <>
      {delayedBy && chosen === suggested && <Notice tone="caution" text={rivalText(wording, delayedBy)} />}
      {forecast.thresholdReachable === false && (
        <Notice
          tone="caution"
          text={t(`experiments.forecast.${direction === 'down' ? 'noRoomDown' : 'unreachable'}`, {
            mean: format.value(metric, forecast.baselineMean),
          })}
        />
      )}
      {isWaitingForImport && <DataEnds metric={metric} endsOn={keeping.endsOn} />}
      <Designs plan={plan} onChoose={(each) => choose({ kind: each, picked: undefined })} />
      <Text variant="caption">
        {t(`experiments.forecast.${forecast.detectable ? 'note' : 'unknown'}`, { needed: MIN_VALID_DAYS })}
      </Text>
      {kind === 'coin_flip' && <LagChoice metric={metric} lag={lag} onChange={(value) => choose({ lag: value })} />}
      {kind === 'before_after' && isRepeat && (
        <Rows>
          <SwitchRow
            title={t('experiments.plan.stillOnIt')}
            detail={t('experiments.plan.stillOnItDetail')}
            on={Boolean(choices.stillOnHabit)}
            onChange={(on) => choose({ stillOnHabit: on, picked: undefined })}
          />
        </Rows>
      )}
      <ReminderSwitches
        switches={[{ kinds: ['daily', 'verdict'], icon: 'bell', title: t('experiments.plan.remind') }]}
      />
      <StartField data={chosen.data} onPick={(picked) => choose({ picked })} />
      {wantsPastDays && !isWaitingForImport && (
        <View style={layout.wrap}>
          <AddDays metric={metric} date={shiftDay([startDate, today].sort()[0], -1)} />
        </View>
      )}
    </>
  );
}

/** `round` is what `usePlan` takes. `onStart` gets the data of the experiment to store. */
export function PlanStep({ leave, onStart, ...round }) {
  const { t, format } = useWording();
  const { plan, ...choosing } = usePlan(round);
  const metric = round.question.targetMetric;
  return (
    <Screen
      leave={leave}
      accent={format.accent(metric)}
      overline={format.name(metric)}
      title={habitText(t, round.question)}
      footer={plan && <StartButtons plan={plan} onStart={onStart} />}
    >
      {round.replaced && <Notice text={t('experiments.restart.text')} />}
      {plan && <PlanForm plan={plan} isRepeat={Boolean(round.lastHabitDay) && !round.replaced} {...choosing} />}
    </Screen>
  );
}
