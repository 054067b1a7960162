export { formatDate, formatDay, formatWeek, formatWeekRange } from './dateFormat.js';
export { formatCount, formatDistanceValue, joinDetails, toOptions } from './textFormat.js';
export {
  createDistanceTextSchema,
  createDurationTextSchema,
  createIntegerTextSchema,
} from './textSchemas.js';
export { getDeviceTimeZone } from './timeZone.js';
