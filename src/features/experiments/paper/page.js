// What works for me as a page of HTML for paper, for a reader who has never seen the app.
import { isLookBack } from '#src/core/experiments/rounds.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { resultTexts } from '#src/shared/i18n/resultText.js';
import {
  adherenceText,
  basisText,
  cautionLines,
  offPlanText,
  pair,
  roundTitle,
  roundVerdict,
  sidesOf,
} from '../components/experimentText.js';
import { toneOf } from '../components/looks.js';
import { daysSvg, rangeSvg } from './charts.js';
import { markup } from './markup.js';

const STYLE = markup`<style>
  @page { margin: 12mm }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { font: 11px/1.35 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #14171d; overflow-wrap: anywhere }
  header, .title { display: flex; justify-content: space-between; align-items: baseline; gap: 12px }
  header { padding-bottom: 6px; border-bottom: 2px solid }
  h1 { font-size: 21px } h2 { font-size: 13px } h3 { font-size: 12px }
  section { padding: 8px 0; border-bottom: 1px solid #c5cad3; break-inside: avoid }
  .decision { flex: none; padding: 0 8px; border: 1px solid; border-radius: 9px; font-weight: 600 }
  .parts { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6px 16px; margin: 4px 0 }
  figcaption { margin-top: 3px }
  figure:only-of-type { grid-column: span 2; display: grid; grid-template: auto 1fr / 1fr 1fr; column-gap: 16px }
  figure:only-of-type > small { grid-column: span 2 }
  .note { white-space: pre-wrap }
  small, figcaption, footer, h2 span { color: #4a5261 }
  h2 span { font-weight: 400 }
  small, figcaption, footer { font-size: 9.5px }
  footer { padding-top: 8px; break-inside: avoid }
  .improved { color: #0b6b3a } .worse { color: #b3261e } .plain { color: #4a5261 }
  svg { display: block; overflow: visible }
  text { font-size: 8px; fill: #4a5261 }
  .grid { stroke: #c5cad3; stroke-width: 0.5 } .mean { stroke: #14171d; stroke-width: 1.2 }
  .mean.baseline { stroke-dasharray: 3 2 }
  .range { margin-top: 3px; fill: currentColor } .range rect { opacity: 0.4 }
  .days rect { fill: #e6eaf0 } .days circle { stroke: #14171d; stroke-width: 0.7; fill: #14171d }
  .days circle.baseline { fill: #fff }
</style>`;

const SIDE_MARKS = { baseline: '○', habit: '●' };

function roundFigure(wording, habit, round) {
  const { t } = wording;
  const title = habit.rounds.length > 1 ? roundTitle(t, habit, round) : t(`results.designs.${round.design.kind}`);
  const lines = [
    habit.rounds.length > 1 && pair(t, ...roundVerdict(wording, round)),
    ...sidesOf(wording, round).map(({ side, line }) => `${SIDE_MARKS[side]} ${line}`),
    round.design.lag > 0 && t('results.nextDay'),
    adherenceText(wording, round),
  ];
  return markup`<figure>
    <small><b>${isLookBack(round.experiment) ? pair(t, title, t('results.lookBack')) : title}</b></small>
    ${daysSvg(wording, round)}
    <figcaption>${lines.map((line) => line && markup`<p>${line}</p>`)}</figcaption>
  </figure>`;
}

export function habitSection(wording, { habit, decision, note, experiments, today }) {
  const { t, format } = wording;
  const { result } = habit;
  const { data } = habit.judged.at(-1).experiment;
  const said = resultTexts(wording, data.targetMetric, result);
  const cautions = cautionLines(wording, { habit, rounds: habit.counted, experiments, today });
  const doubts = [offPlanText(t, habit), ...cautions, said.limit].filter(Boolean);
  return markup`<section>
    <div class="title">
      <h2>${habitText(t, data)} <span>→ ${format.name(data.targetMetric)}</span></h2>
      <p class="decision">${t(`results.decision.${decision}`)}</p>
    </div>
    ${note && markup`<p class="note">${t('results.decision.quoted', { note })}</p>`}
    <div class="parts">
      <div>
        <p><small><b>${basisText(t, habit)}</b></small></p>
        <h3 class="${toneOf(result)}">${said.headline}</h3>
        <p><b>${said.sureness}</b></p>
        <p><small>${said.explanation}</small></p>
        <p>${said.range}</p>
        <div class="${toneOf(result)}">${result.range && rangeSvg(wording, result)}</div>
      </div>
      ${habit.judged.map((round) => roundFigure(wording, habit, round))}
    </div>
    <p><small>${doubts.join(' ')}</small></p>
  </section>`;
}

export function wholePage({ t, format }, { sections, today, sample }) {
  const title = t('results.works.title');
  const origin = [sample && t('account.strip.sample'), t('common.appName'), format.day(today, 'short', true)];
  return markup`<!doctype html><html lang="${format.locale}">
    <head><meta charset="utf-8"><meta name="viewport" content="width=720"><title>${title}</title>${STYLE}</head>
    <body>
      <header><h1>${title}</h1><p>${origin.filter(Boolean).join(' · ')}</p></header>
      ${sections}
      <footer><p>${t('results.works.method')}</p><p>${t('common.notMedicalAdvice')}</p></footer>
    </body>
  </html>`.text;
}
