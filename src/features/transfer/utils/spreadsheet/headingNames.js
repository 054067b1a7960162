/** The name of a heading that is only a unit of time, such as "Minutes". */
export const TIME_UNIT_NAME = '(time unit)';

/** Heading names without filler words and units. Among the columns of one field, earlier names win. */
export const NAMES_BY_FIELD = {
  date: ['date', 'date time', 'datetime', 'start date', 'timestamp', 'when', 'day'],
  startTime: ['start time', 'start', 'time day', 'started'],
  time: ['duration', 'time taken', 'moving time', 'elapsed time', 'elapsed', TIME_UNIT_NAME, 'time'],
  distance: ['distance', 'dist'],
  split: ['split', 'pace', 'split time', 'splits', 'split pace'],
  restTime: ['rest time', 'rest'],
  restDistance: ['rest distance'],
  rate: ['stroke rate', 'stroke rate cadence', 'rate', 'rating', 'spm', 'sr', 'cadence'],
  heartRate: ['heart rate', 'heartrate', 'hr', 'bpm', 'pulse'],
  dragFactor: ['drag factor', 'drag', 'df'],
  effort: ['rpe', 'effort', 'effort rpe', 'intensity', 'intensity rpe'],
  effortEstimated: ['effort estimated'],
  activity: ['machine', 'equipment', 'sport', 'activity', 'type', 'mode', 'erg water', 'boat'],
  description: ['description', 'workout', 'session', 'piece', 'title'],
  structure: ['structure'],
  intervals: ['intervals', 'reps'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks'],
  logId: ['log id', 'id'],
  recordId: ['bowball id'],
  weightClass: ['class'],
  age: ['age'],
};
