// Where things lie in a result's two pictures, for the screen and for paper.

/** Places from 0 to 100 on a scale that has "no change" in its middle, and which end of it is the better one. */
export function rangePlot({ range, difference, direction }) {
  const reach = 1.12 * Math.max(Math.abs(range.low), Math.abs(range.high));
  const [low, middle, high] = [range.low, difference, range.high].map((value) => 50 + (50 * value) / reach);
  return { low, middle, high, scale: direction === 'up' ? ['worse', 'same', 'better'] : ['better', 'same', 'worse'] };
}

function stretchesOn(days, side) {
  const stretches = [];
  days.forEach((day, x) => {
    if (day.side !== side) return;
    if (stretches.at(-1)?.to === x - 1) stretches.at(-1).to = x;
    else stretches.push({ from: x, to: x });
  });
  return stretches;
}

/**
 * A round's days by their place `x` in its design: the `points` that count on a side, those `setAside`, the `shaded`
 * stretches on the habit, and each side's mean. A side that is spread over the round has its mean drawn across all of it.
 */
export function daysPlot({ design, days, result }) {
  const byDate = new Map(days.map((day) => [day.date, day]));
  const lived = days.filter(({ state }) => state !== 'stopped');
  const pointsWhere = (isShown) =>
    design.days.map(({ date }, x) => {
      const day = byDate.get(date);
      return { x, y: day && isShown(day) ? (day.value ?? null) : null };
    });
  function sideOf(side, mean) {
    const stretches = stretchesOn(lived, side);
    const span = stretches.length === 1 ? stretches[0] : { from: 0, to: lived.length - 1 };
    const points = pointsWhere((day) => day.state === 'valid' && day.side === side);
    return { side, points, level: mean === null ? null : { ...span, value: mean } };
  }
  return {
    sides: [sideOf('baseline', result.baselineMean), sideOf('habit', result.testMean)],
    setAside: pointsWhere(({ state }) => state === 'set_aside'),
    shaded: stretchesOn(lived, 'habit'),
  };
}
