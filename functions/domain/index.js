export { computeBests } from './bests.js';
export {
  addDays,
  addWeeks,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekStart,
  listWeekDates,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toInstant,
  toLocalDate,
  toLocalTime,
} from './calendar.js';
export { LOW_CONFIDENCE_THRESHOLD } from './confidence.js';
export {
  DISTANCE_UNITS,
  formatDistance,
  formatDistanceParts,
  formatNumber,
  METRES_PER_KILOMETRE,
  parseDistance,
  roundTotalMetres,
} from './distance.js';
export {
  formatDuration,
  formatShortDuration,
  padTwoDigits,
  parseDuration,
  roundToTenth,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  toTenths,
} from './duration.js';
export { computeLoad, computePlannedLoad, getEffortBand } from './effort.js';
export {
  countCachedScansLeft,
  countScansLeft,
  FREE_SCANS_PER_WEEK,
  getTier,
  isQuotaWeekOpen,
  TRIAL_DAYS,
} from './entitlement.js';
export { fieldSchemas } from './fieldSchemas.js';
export { computeGoalProgress } from './goals.js';
export { isInRange, LIMITS, RANGES } from './limits.js';
export { MAX_BARE_REST_MIN, parseOutline } from './outline.js';
export {
  DISTANCE_PIECE_KEYS,
  formatPieceKey,
  formatPieceResult,
  getResultField,
  listPieces,
  listStandardKeys,
  parsePieceKey,
  STANDARD_PIECE_KEYS,
  TIME_PIECE_KEYS,
  toPieceKey,
} from './pieces.js';
export { buildPlanWeeks, copyPlannedWeek, getFirstPlanDate, linkPlannedSessions } from './plan.js';
export {
  createDraftFromPlan,
  estimatePlannedMin,
  getPlannedPieceKey,
  parsePlannedOutline,
} from './plannedWork.js';
export { ERROR_REASONS, PUSH_OUTCOMES, RECEIPT_ERROR_REASONS, SCAN_ERROR_REASONS } from './protocol.js';
export { intervalSchema, parseRecord } from './recordSchemas.js';
export {
  createTombstone,
  IMPORT_TIMESTAMP,
  isTombstone,
  LOG_TONIGHT_ID,
  PROFILE_ID,
  RECORD_TYPES,
  TRIAL_NOTICE_ID,
} from './records.js';
export {
  compareSessions,
  getIntervalWork,
  getTotalRestSec,
  getVolumeM,
  hasEqualWork,
  isRowingType,
  SESSION_TYPES,
  sumIntervalWork,
} from './sessions.js';
export { SIGN_IN_RETURN_URL } from './signIn.js';
export {
  completeWork,
  computeDistanceM,
  computeDurationSec,
  computeSplitSec,
  convertSplitToWatts,
  convertWattsToSplit,
  hasSplitMismatch,
  SPLIT_DISTANCE_M,
} from './split.js';
export {
  computeRepeatSplitSec,
  computeTarget,
  computeTrainingRange,
  findTargetReference,
  RACE_DISTANCE_M,
  REFERENCE_WINDOW_DAYS,
} from './targets.js';
export { computeWeeklyVolume, filterSessionsByWeek, sumVolume } from './volume.js';
