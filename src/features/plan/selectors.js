import {
  addWeeks,
  buildPlanWeeks,
  getFirstPlanDate,
  getWeekStart,
  linkPlannedSessions,
  listWeekDates,
} from '@bowball/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectPlannedSessions, selectSessions } from '#shared/state';

const PLAN_WEEK_COUNT = 4;

const selectPlanItems = createSelector([selectPlannedSessions, selectSessions], linkPlannedSessions);

export const selectPlanWeeks = createSelector(
  [selectPlanItems, selectSessions, (state, today) => today],
  (planItems, sessions, today) => buildPlanWeeks(planItems, sessions, { today, weekCount: PLAN_WEEK_COUNT }),
);

export function selectTodayPlanItems(state, today) {
  const [currentWeek] = selectPlanWeeks(state, today);
  return currentWeek.days.find((day) => day.date === today).items;
}

/** The logged sessions since `getFirstPlanDate` that no planned session accounts for, newest first. */
export const selectUnplannedSessions = createSelector(
  [selectPlanItems, selectSessions, (state, today) => today],
  (planItems, sessions, today) => {
    const firstDate = getFirstPlanDate(today);
    const linkedSessions = new Set(planItems.map((item) => item.loggedSession));
    return sessions.filter((session) => session.localDate >= firstDate && !linkedSessions.has(session));
  },
);

/** Last week's plan items that are neither done nor skipped, earliest first. */
export const selectOverduePlanItems = createSelector(
  [selectPlanItems, (state, today) => today],
  (planItems, today) => {
    const dates = listWeekDates(getFirstPlanDate(today));
    return planItems.filter((item) => item.status === 'planned' && dates.includes(item.plannedSession.date));
  },
);

/** The plan items dated after the last week of `selectPlanWeeks`, earliest first. */
export const selectLaterPlanItems = createSelector(
  [selectPlanItems, (state, today) => today],
  (planItems, today) => {
    const firstDate = addWeeks(getWeekStart(today), PLAN_WEEK_COUNT);
    return planItems.filter((item) => item.plannedSession.date >= firstDate);
  },
);
