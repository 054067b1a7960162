/** Screens with figures but no rowing result. */
export const NON_RESULT_SCREENS = {
  receipt: [
    { heading: 'Boathouse Cafe' },
    { lines: ['12 Mill Row', 'Date 05/01/2027', 'Time 10:42'] },
    { list: Object.entries({ 'Flat white': '3.40', 'Water 500ml': '2.00', Total: '5.40' }) },
  ],
  chat: [{ lines: ['Erg test tomorrow', '2000m', 'What time?', '7:20', 'Aim for 1:50 /500m, rate 30'] }],
  run: [
    { heading: 'Run to the rowing club' },
    { grid: Object.entries({ Distance: '5.00 km', Pace: '5:00 /km', Time: '25:00', Cadence: '172 spm' }) },
  ],
  ride: [{ grid: Object.entries({ Distance: '20.0 km', Time: '50:00', 'Avg Speed': '24.0 km/h' }) }],
  swim: [
    { grid: Object.entries({ Distance: '400 m', Time: '3:56', Pace: '0:59 /100m', 'Stroke Rate': '38' }) },
  ],
  workoutMenu: [{ lines: ['Standard List', '2000m', '5000m', '10000m', '30:00', '500m/1:00r'] }],
  workoutSetup: [
    { heading: 'Intervals: Distance' },
    { list: Object.entries({ Distance: '500m', 'Rest Time': '2:00', PaceBoat: '2:00 /500m' }) },
  ],
  weekTotals: [
    { heading: 'Rowing this week' },
    { grid: Object.entries({ Distance: '42.10 km', Time: '3h 5m' }) },
  ],
  feed: [
    { columnCount: 3, grid: Object.entries({ Distance: '2,000 m', Pace: '1:50 /500m', Time: '7:20' }) },
    { columnCount: 3, grid: Object.entries({ Distance: '6,000 m', Pace: '2:00 /500m', Time: '24:00' }) },
  ],
  history: [
    { heading: 'RowErg history' },
    {
      table: [
        ['Date', 'Distance', 'Time', 'Pace'],
        ['01/05/27', '6,000m', '24:00.0', '2:00.0'],
        ['01/04/27', '2,000m', '8:00.0', '2:00.0'],
        ['01/02/27', '4,000m', '16:00.0', '2:00.0'],
      ],
    },
  ],
};
