import { computeGoalProgress, computeWeeklyVolume } from '@bowball/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectBests, selectGoals, selectProfile, selectSessions } from '#shared/state';

export const VOLUME_WEEK_COUNT = 12;

/** Each goal as `{ goal, isMain, progress }`: the main goal first, then the oldest. */
export const selectGoalSummaries = createSelector(
  [selectGoals, selectProfile, selectSessions, selectBests, (state, today) => today],
  (goals, profile, sessions, bests, today) =>
    goals
      .map((goal) => ({
        goal,
        isMain: goal.id === profile.mainGoalId,
        progress: computeGoalProgress(goal, { sessions, bests, baseline2kSec: profile.baseline2kSec, today }),
      }))
      .sort((first, second) => Number(second.isMain) - Number(first.isMain)),
);

/** A null `sessionType` selects every type. */
export const selectWeeklyVolume = createSelector(
  [selectSessions, (state, today) => today, (state, today, sessionType) => sessionType],
  (sessions, today, sessionType) => {
    const matchingSessions = sessionType ? sessions.filter(({ type }) => type === sessionType) : sessions;
    return computeWeeklyVolume(matchingSessions, { today, weekCount: VOLUME_WEEK_COUNT });
  },
);
