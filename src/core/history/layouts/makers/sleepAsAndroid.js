// Every night has a header of its own, which differs only after the columns that count.
export const sleepAsAndroid = {
  name: 'Sleep as Android',
  tables: [
    {
      file: /sleep-export\.csv$/,
      has: ['Tz', 'From', 'To', 'Hours', 'LenAdjust'],
      loose: 'width',
      from: 'From',
      to: 'To',
      order: 'dmy',
      // LenAdjust takes off the minutes awake.
      values: {
        sleep: {
          sum: [
            { column: 'Hours', unit: 'h' },
            { column: 'LenAdjust', missing: -1 },
          ],
        },
      },
    },
  ],
};
