import { useTranslation } from 'react-i18next';
import { dayOn } from '#src/core/experiments/design.js';
import { CHECK_IN_ANSWERS } from '#src/core/records/limits.js';
import { Choices, Labelled } from '#src/shared/components/index.js';
import { ANSWER_LOOKS } from './looks.js';

/** A coin-flip round asks whether the day went as planned, so that an off day can be answered too. */
export const answerText = (t, design, answer) =>
  t(`experiments.${design.kind === 'coin_flip' && answer !== 'unanswered' ? 'flipAnswers' : 'answers'}.${answer}`);

/** One day's check-in. `when` is 'today', 'yesterday' or 'day'. Choosing the same answer again changes nothing. */
export function CheckIn({ design, date, when, value, onChange }) {
  const { t } = useTranslation();
  const isCoinFlip = design.kind === 'coin_flip';
  const side = t(`experiments.sides.${dayOn(design, date).side}`);
  const label = t(`experiments.checkIn.${isCoinFlip ? 'plan' : 'habit'}.${when}`, { side });
  const options = CHECK_IN_ANSWERS.map((answer) => ({
    value: answer,
    label: t(`experiments.${isCoinFlip ? 'yesNo' : 'answers'}.${answer}`),
    ...ANSWER_LOOKS[answer],
  }));
  return (
    <Labelled label={label}>
      <Choices even label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
