import { createAction } from '@reduxjs/toolkit';

export const accountOpened = createAction('account/opened');
export const accountOpenFailed = createAction('account/openFailed');
export const accountClosed = createAction('account/closed');
export const recordsChanged = createAction('records/changed');
export const statusChanged = createAction('status/changed');
export const localValueSaved = createAction('localValues/saved');
