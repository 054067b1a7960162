import { countDaysBetween, fieldSchemas, hasEqualWork, LOW_CONFIDENCE_THRESHOLD } from '@bowball/domain';
import { formatDate } from '#shared/utils';

// A monitor's clock can be years wrong.
const MAX_PLAUSIBLE_AGE_DAYS = 30;

const INTERVAL_FIELD_SCHEMAS = {
  workSec: fieldSchemas.durationSec,
  workM: fieldSchemas.distanceM,
  restSec: fieldSchemas.restSec,
  splitSec: fieldSchemas.splitSec,
  rateSpm: fieldSchemas.rateSpm,
  heartRateBpm: fieldSchemas.heartRateBpm,
};

const RESULT_FIELDS_BY_FORM_FIELD = { type: 'machine', localDate: 'date' };

/**
 * Converts a parsed scan result to the `draft` and `uncertainFields` of the session form.
 * The monitor's figures replace those of `baseDraft`, which supplies the effort and the plan link.
 */
export function createScanDraft({ scanId, result }, { baseDraft, today }) {
  const { parsed } = result;
  const isRowing = parsed.machine === 'row';
  const rows = listUsableRows(parsed, isRowing);
  const draft = {
    ...baseDraft,
    source: 'scan',
    scanId,
    type: isRowing ? 'erg' : 'other',
    machine: isRowing ? null : parsed.machine,
    localDate: parsed.date ?? baseDraft?.localDate ?? today,
    structure: parsed.structure ?? 'splits',
    durationSec: parsed.durationSec,
    distanceM: parsed.distanceM,
    avgSplitSec: isRowing ? parsed.avgSplitSec : null,
    avgRateSpm: isRowing ? parsed.avgRateSpm : null,
    heartRateBpm: parsed.heartRateBpm,
    restM: parsed.restM,
    intervals: rows.map(({ interval }) => interval),
  };

  const uncertainSummaryFields = listSummaryFields(draft).filter(
    (field) =>
      isUncertain(result, RESULT_FIELDS_BY_FORM_FIELD[field] ?? field) ||
      (field === 'localDate' && describeDateProblem(parsed.date, today) !== null),
  );
  const uncertainRowFields = rows.flatMap(({ resultIndex }, formIndex) =>
    listRowFields(draft)
      .filter((field) => isUncertain(result, `intervals.${resultIndex}.${field}`))
      .map((field) => `intervals.${formIndex}.${field}`),
  );
  return { draft, uncertainFields: [...uncertainSummaryFields, ...uncertainRowFields] };
}

/** Why the rower should check the date although it may have been read correctly; null if it is plausible. */
export function describeDateProblem(monitorDate, today) {
  if (!monitorDate) return 'No date was read from the photo.';
  const ageDays = countDaysBetween(monitorDate, today);
  if (ageDays >= 0 && ageDays <= MAX_PLAUSIBLE_AGE_DAYS) return null;
  const problem = ageDays < 0 ? 'is in the future' : `is over ${MAX_PLAUSIBLE_AGE_DAYS} days ago`;
  return `The monitor's date, ${formatDate(monitorDate)}, ${problem}.`;
}

/** The session from another scan or entry that `draft` repeats. An uncertain date matches every date. */
export function findRepeatedSession({ draft, uncertainFields }, sessions) {
  const isDateUncertain = uncertainFields.includes('localDate');
  return sessions.find(
    (session) =>
      session.scanId !== draft.scanId &&
      session.type === draft.type &&
      hasEqualWork(session, draft) &&
      (isDateUncertain || session.localDate === draft.localDate),
  );
}

/** "8 of 15 intervals" when the monitor has more rows than the photos show; null when none is missing. */
export function describeMissingRows(result) {
  const { intervals, intervalCount, structure } = result.parsed;
  const rowName = structure === 'intervals' ? 'intervals' : 'splits';
  if (intervalCount > intervals.length) return `${intervals.length} of ${intervalCount} ${rowName}`;
  const mayHaveMoreRows = !intervalCount && intervals.length > 0 && isUncertain(result, 'intervals');
  return mayHaveMoreRows ? `Some ${rowName} may be missing` : null;
}

function isUncertain({ confidence }, path) {
  return (confidence[path] ?? 0) < LOW_CONFIDENCE_THRESHOLD;
}

// A monitor prints values that a session cannot hold, such as the 8:00 split of a last few metres.
// They are left out, so that they do not block Save.
function listUsableRows({ intervals }, isRowing) {
  return intervals
    .map((row, resultIndex) => {
      const values = isRowing ? row : { ...row, splitSec: null, rateSpm: null };
      const entries = Object.entries(INTERVAL_FIELD_SCHEMAS).map(([field, schema]) => [
        field,
        schema.safeParse(values[field]).data ?? null,
      ]);
      return { resultIndex, interval: Object.fromEntries(entries) };
    })
    .filter(({ interval }) => interval.workSec !== null || interval.workM !== null);
}

// Only fields that the form shows can be highlighted, and an absent heart rate is not a doubtful one.
function listSummaryFields({ type, structure, intervals, heartRateBpm, restM }) {
  const hasRest = structure === 'intervals';
  const fields = ['type', 'localDate', 'durationSec', 'distanceM'];
  if (type === 'erg') fields.push('avgSplitSec', 'avgRateSpm');
  if (hasRest || intervals.length > 0) fields.push('structure', 'intervals');
  if (hasRest && restM !== null) fields.push('restM');
  if (heartRateBpm !== null) fields.push('heartRateBpm');
  return fields;
}

function listRowFields({ type, structure }) {
  const fields = ['workSec', 'workM'];
  if (type === 'erg') fields.push('splitSec', 'rateSpm');
  if (structure === 'intervals') fields.push('restSec');
  return fields;
}
