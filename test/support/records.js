// Valid writes for server tests. `fields` replaces parts of the data.
const write = (type, id, data) => ({ type, id, data });

export const waterWrite = (id, fields) =>
  write('intakeLog', id, {
    kind: 'water',
    amount: 250,
    at: '2026-03-01T09:00:00.000Z',
    date: '2026-03-01',
    source: 'phone',
    ...fields,
  });

export const stepsWrite = (date, value = 8000) =>
  write('correction', `steps_${date}`, { date, metric: 'steps', value });

export const experimentWrite = (id, fields) =>
  write('experiment', id, {
    habit: 'Walk after lunch',
    targetMetric: 'steps',
    startDate: '2026-03-02',
    createdOn: '2026-03-01',
    status: 'active',
    ...fields,
  });

export const messageWrite = (id, text) =>
  write('coachMessage', id, {
    date: '2026-03-01',
    at: '2026-03-01T09:00:00.000Z',
    role: 'user',
    text,
    metricsCited: [],
  });

export const manyWrites = (count, prefix = 'w') =>
  Array.from({ length: count }, (_, index) => waterWrite(`${prefix}${index}`));

export const idsOf = (records) => records.map(({ id }) => id);

/** The status and error code of a reply, to compare in one line. */
export const refusalOf = ({ status, body }) => [status, body.error];
