// The zip has a password. Once unzipped, one of its files has a row for each day and metric, with JSON as the value.
export const miFitness = {
  name: 'Mi Fitness',
  tables: [
    {
      file: /aggregated_fitness_data\.csv$/,
      has: ['Uid', 'Tag', 'Key', 'Time', 'Value', 'UpdateTime'],
      day: 'Time',
      where: (cell) => cell('Tag') === 'daily_report' && ['steps', 'sleep'].includes(cell('Key')),
      prefer: (cell) => cell('UpdateTime'),
      values: { steps: 'Value.steps', sleep: 'Value.total_duration' },
    },
    { has: ['Uid', 'Sid', 'Key'], unused: true },
  ],
};
