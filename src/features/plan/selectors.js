import { addWeeks, buildPlanWeeks, getWeekStart, linkPlannedSessions } from '@bowball/domain';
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

/** This week's logged sessions that no planned session accounts for, newest first. */
export const selectUnplannedSessions = createSelector([selectPlanWeeks], ([currentWeek]) =>
  currentWeek.days.flatMap((day) => day.unplannedSessions).reverse(),
);

/** The plan items dated after the last week of `selectPlanWeeks`, earliest first. */
export const selectLaterPlanItems = createSelector(
  [selectPlanItems, (state, today) => today],
  (planItems, today) => {
    const firstDate = addWeeks(getWeekStart(today), PLAN_WEEK_COUNT);
    return planItems.filter((item) => item.plannedSession.date >= firstDate);
  },
);
