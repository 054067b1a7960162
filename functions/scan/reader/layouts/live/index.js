import { isInRange, RANGES } from '@bowball/domain';
import { CONFIDENCE, fromReadings } from '../../../readings.js';
import { completeReadings, isConsistent, setConfidence, toSummaryRecord } from '../figures/agreement.js';
import { parseDistanceFigure, parseTimeFigure } from '../figures/parseFigures.js';
import { listTokens } from '../figures/tokens.js';
import { readAveragePace } from './average.js';
import { readFields } from './fields.js';

const MIN_LABELLED_ROLES = 2;
// A programmed piece is a round number of seconds or metres.
const PIECE_STEPS = { time: [60, 5], distance: [500, 50] };

function isLiveDisplay(fields) {
  const roles = new Set(fields.map(({ role }) => role).filter((role) => role !== 'total'));
  return roles.size >= MIN_LABELLED_ROLES && (roles.has('average') || roles.has('forecast'));
}

function findTotal(fields, parseFigure) {
  const totals = fields.filter(({ role }) => role === 'total').map((field) => parseFigure(field));
  // Of two totals of one kind, the upper one is the countdown.
  return totals.findLast(Boolean);
}

/** Recovers the total that has counted down to zero, as the round number that agrees with the rest. */
function completeFinishedPiece(work, machine) {
  const estimated = completeReadings(work, machine, CONFIDENCE.doubtful);
  const quantity = work.time ? 'distance' : 'time';
  const programmed = PIECE_STEPS[quantity]
    .map((step) => Math.round(estimated[quantity].value / step) * step)
    .map((value) => ({ ...work, [quantity]: { value, resolution: 0, confidence: CONFIDENCE.doubtful } }))
    .find((candidate) => isConsistent(candidate, machine));
  return programmed ?? setConfidence(estimated, CONFIDENCE.doubtful);
}

function resolveWork(work, machine) {
  const { time, distance, pace } = work;
  if (isConsistent(work, machine)) return setConfidence(work, CONFIDENCE.verified);
  // Without an average that agrees, either total can be a countdown that has not finished.
  if (time && distance) return setConfidence(completeReadings(work, machine), CONFIDENCE.doubtful);
  return pace && (time || distance) ? completeFinishedPiece(work, machine) : null;
}

/** The figures tell a bike from a rower more reliably than the small print, as its split is for 1000 m. */
function readMachine(work, tokens) {
  const agreedMachine = ['row', 'bike'].find((machine) => isConsistent(work, machine));
  if (agreedMachine) return { value: agreedMachine, confidence: CONFIDENCE.verified };
  const hasText = (pattern) => tokens.some(({ text }) => pattern.test(text));
  if (hasText(/\/1000|rpm/)) return { value: 'bike', confidence: CONFIDENCE.verified };
  return { value: 'row', confidence: hasText(/\/500|s\/m/) ? CONFIDENCE.verified : CONFIDENCE.doubtful };
}

/** Reads the totals and the average from a Concept2 monitor's live screen. It shows no average rate. */
export async function readLiveScreen(scene) {
  const tokens = listTokens(await scene.readTextBoxes());
  // During intervals the display covers only the current one, which is not the workout's result.
  if (tokens.some(({ text }) => /^(interval|rest)/.test(text))) return null;
  const fields = await readFields(tokens, scene);
  if (!isLiveDisplay(fields)) return null;

  const average = fields.find(({ role }) => role === 'average');
  const printed = {
    time: findTotal(fields, parseTimeFigure),
    distance: findTotal(fields, parseDistanceFigure),
    pace: average && readAveragePace(average),
  };
  const machine = readMachine(printed, tokens);
  const work = resolveWork(printed, machine.value);
  if (!work || !isInRange(work.pace.value, RANGES.splitSec)) return null;

  // Whole watts are coarser than the split that the totals give.
  const pace = work.pace.isConverted ? null : work.pace;
  const summary = {
    machine,
    structure: { value: 'splits', confidence: CONFIDENCE.verified },
    ...toSummaryRecord(completeReadings({ ...work, pace }, machine.value, work.pace.confidence)),
  };
  return fromReadings({ summary, rows: [], isComplete: true });
}
