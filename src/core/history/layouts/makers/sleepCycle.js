// Its steps are those before bedtime, repeated on each piece of a broken night, so they are not read.
export const sleepCycle = {
  name: 'Sleep Cycle',
  tables: [
    {
      has: ['Start', 'End', 'Sleep Quality', 'Time in bed', 'Time asleep'],
      from: 'Start',
      to: 'End',
      values: { sleep: { column: 'Time asleep', unit: 's' } },
    },
    // Older exports have only the time in bed.
    { has: ['Start', 'End', 'Sleep Quality', 'Time in bed', 'Activity, Steps'], unused: true },
  ],
};
