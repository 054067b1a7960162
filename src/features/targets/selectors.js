import { findTargetReference } from '@bowball/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectProfile, selectSessions } from '#shared/state';

export const selectTargetReference = createSelector(
  [selectSessions, (state) => selectProfile(state).baseline2kSec, (state, today) => today],
  (sessions, baseline2kSec, today) => findTargetReference(sessions, { today, baseline2kSec }),
);
