import {
  addDays,
  addWeeks,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekStart,
  listWeekDates,
  LOG_TONIGHT_ID,
  parseRecord,
  PROFILE_ID,
  toInstant,
} from '@bowball/domain';
import { listWorkouts } from './programme.js';
import { simulateResult } from './results.js';

const DEFAULT_SESSION_COUNT = 150;
const FIRST_2K_SEC = 452;
const LATEST_2K_SEC = 422;
const START_TIMES = ['06:45', '18:15'];
const PLANNED_WEEK_OFFSETS = [-1, 0, 1, 2, 3];
const MAIN_GOAL_ID = 'sample-goal-2k';
// This week's session on this ISO weekday is skipped, once its day has passed.
const SKIPPED_WEEKDAY = 3;

/**
 * The valid records of a club rower's account: a profile, `sessionCount` sessions that end before
 * `today`, a plan from last week to three weeks ahead, goals and reminders.
 */
export function buildSampleLog({ today, sessionCount = DEFAULT_SESSION_COUNT, displayName = 'Pro rower' }) {
  // Two days back is in the past in every time zone, so the server accepts it and any edit wins.
  const updatedAt = Date.parse(addDays(today, -2));
  const plannedSessions = buildPlannedSessions(today);
  const plannedIds = new Set(plannedSessions.map(({ id }) => id));
  return [
    {
      id: PROFILE_ID,
      recordType: 'profile',
      displayName,
      mainGoalId: MAIN_GOAL_ID,
      baseline2kSec: FIRST_2K_SEC,
    },
    ...buildSessions(today, sessionCount, plannedIds),
    ...plannedSessions,
    ...buildGoals(today),
    ...buildReminders(),
  ].map((fields) => validateRecord({ ...fields, updatedAt }));
}

function validateRecord(fields) {
  const { record, error, path } = parseRecord(fields);
  if (error) throw new Error(`Invalid sample record ${fields.id} at "${path}": ${error}`);
  return record;
}

function listScheduleEntries(date, today) {
  const weekOffset = countDaysBetween(getWeekStart(today), getWeekStart(date)) / DAYS_PER_WEEK;
  const weekday = getWeekday(date);
  const isSkipped = weekOffset === 0 && weekday === SKIPPED_WEEKDAY && date < today;
  return listWorkouts(weekOffset, weekday).map((workout, index) => ({
    sessionId: `sample-session-${date}-${index}`,
    plannedId: `sample-plan-${date}-${index}`,
    time: START_TIMES[index],
    date,
    workout,
    isSkipped,
  }));
}

function buildSessions(today, sessionCount, plannedIds) {
  const entries = [];
  for (let date = addDays(today, -1); entries.length < sessionCount; date = addDays(date, -1)) {
    entries.push(...listScheduleEntries(date, today).filter((entry) => !entry.isSkipped));
  }
  return entries.slice(0, sessionCount).map(({ sessionId, plannedId, date, time, workout }, sessionIndex) => {
    const current2kSec = LATEST_2K_SEC + ((FIRST_2K_SEC - LATEST_2K_SEC) * sessionIndex) / sessionCount;
    return {
      id: sessionId,
      recordType: 'session',
      localDate: date,
      localTime: time,
      startedAt: toInstant(date, time),
      plannedSessionId: plannedIds.has(plannedId) ? plannedId : null,
      ...simulateResult(workout, { current2kSec, sessionIndex }),
    };
  });
}

function buildPlannedSessions(today) {
  return PLANNED_WEEK_OFFSETS.flatMap((weekOffset) =>
    listWeekDates(addWeeks(getWeekStart(today), weekOffset)),
  )
    .flatMap((date) => listScheduleEntries(date, today))
    .map(({ plannedId, date, workout: { paceOffsetSec, rateSpm, ...fields }, isSkipped }) => ({
      ...fields,
      id: plannedId,
      recordType: 'plannedSession',
      date,
      status: isSkipped ? 'skipped' : 'planned',
    }));
}

function buildGoals(today) {
  const deadline = addWeeks(today, 9);
  return [
    {
      id: MAIN_GOAL_ID,
      title: 'Sub-7 2k',
      kind: 'distancePb',
      pieceKey: 'dist:2000',
      targetValue: 419.9,
      deadline,
    },
    {
      id: 'sample-goal-30-min',
      title: 'Half hour at rate 20',
      kind: 'timePb',
      pieceKey: 'time:1800',
      targetValue: 7500,
    },
    {
      id: 'sample-goal-volume',
      title: 'Base mileage',
      kind: 'weeklyVolume',
      volumeUnit: 'metres',
      targetValue: 50_000,
    },
  ].map((fields) => ({ ...fields, recordType: 'goal', createdOn: addWeeks(today, -13) }));
}

function buildReminders() {
  return [
    { id: LOG_TONIGHT_ID, kind: 'logTonight', time: '21:00', weekdays: [1, 2, 3, 4, 5, 6, 7] },
    {
      id: 'sample-reminder-kit',
      kind: 'custom',
      time: '20:00',
      weekdays: [2, 5],
      message: 'Pack kit for the outing',
    },
  ].map((fields) => ({ ...fields, recordType: 'reminder', enabled: true }));
}
