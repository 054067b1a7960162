import { LOG_TONIGHT_ID } from '@bowball/domain';
import * as state from '#shared/state';
import { buildReminder, buildSession } from '../records.js';
import { scheduleCrash, scheduleWriteFailure } from './faults.js';

const SESSION_FIELDS = buildSession();
const REMINDER_FIELDS = buildReminder({ id: LOG_TONIGHT_ID, kind: 'logTonight' });

/** A person whose account was deleted gets a new uid at the next sign-in. */
function getCurrentUid({ ledger }, personIndex) {
  let generation = 0;
  while (ledger.deletedUids.has(`person${personIndex}-${generation}`)) generation += 1;
  const uid = `person${personIndex}-${generation}`;
  ledger.uids.add(uid);
  return uid;
}

/** Runs `action` if the log is open. Otherwise the user takes the next step towards opening it. */
function requireOpenLog(action) {
  return (phone, step, world) => {
    const appStatus = phone.select(state.selectAppStatus);
    if (appStatus === 'signedOut')
      return phone.dispatch(state.signIn(getCurrentUid(world, step.personIndex)));
    if (appStatus === 'onboarding')
      return phone.dispatch(state.createAccount({ profile: { displayName: 'A' } }));
    if (appStatus !== 'ready') return phone.setOnline(true);

    const { uid } = phone.select(state.selectUser);
    const sessions = phone.select(state.selectSessions);
    const chosenSession = sessions[step.choice % sessions.length];
    // The notes identify the owner and this one version of the session.
    const changes = { durationSec: step.durationSec, notes: `${uid} step ${step.stepIndex}` };
    return action({ phone, step, ledger: world.ledger, uid, chosenSession, changes });
  };
}

async function saveVersion({ phone, ledger, uid, changes }, session) {
  const savedAt = phone.server.time;
  const { id, updatedAt } = await phone.dispatch(state.saveRecord({ ...session, ...changes }));
  // A timestamp ahead of the server's clock may be lowered, but not below the time of the save.
  ledger.confirmedSaves.push({ uid, id, minUpdatedAt: Math.min(updatedAt, savedAt) });
}

/** What a step can do, by name. Each action notes in the ledger what the app confirmed to the user. */
export const ACTIONS = {
  saveSession: requireOpenLog((context) =>
    saveVersion(context, { ...SESSION_FIELDS, id: `session-${context.step.stepIndex}` }),
  ),
  editSession: requireOpenLog(async (context) => {
    if (!context.chosenSession) return;
    await saveVersion(context, context.chosenSession);
    context.ledger.replacedVersions.add(context.chosenSession.notes);
  }),
  deleteSession: requireOpenLog(async ({ phone, ledger, chosenSession }) => {
    if (!chosenSession) return;
    ledger.deleteRequestedIds.add(chosenSession.id);
    await phone.dispatch(state.deleteRecord(chosenSession.id));
    ledger.replacedVersions.add(chosenSession.notes);
  }),
  importSession: requireOpenLog(async ({ phone, step, ledger, uid, changes }) => {
    const id = `row-${step.choice}`;
    await phone.dispatch(state.importRecords([{ ...SESSION_FIELDS, ...changes, id }]));
    ledger.confirmedSaves.push({ uid, id, minUpdatedAt: 0, isImport: true });
    ledger.importedVersions.add(changes.notes);
  }),
  saveReminder: requireOpenLog(({ phone, changes }) =>
    phone.dispatch(state.saveRecord({ ...REMINDER_FIELDS, message: changes.notes })),
  ),
  signOut: requireOpenLog(({ phone }) => phone.dispatch(state.signOut())),
  deleteAccount: requireOpenLog(({ phone }) => phone.dispatch(state.deleteAccount())),
  switchUserInFirebase: (phone, step, world) => phone.setUser({ uid: getCurrentUid(world, step.choice % 2) }),
  requestSync: (phone) => phone.setOnline(true),
  toggleConnection: (phone) => phone.setOnline(!phone.isOnline),
  releaseDelayedCall: (phone, step, { network }) => network.releaseCall(step.choice),
  setClockSkew: (phone, { clockSkewMs }) => Object.assign(phone, { clockSkewMs }),
  scheduleCrash: (phone, step) => scheduleCrash(phone, step.choice),
  scheduleWriteFailure: (phone, step) => scheduleWriteFailure(phone, step.choice),
  restart: (phone) => phone.restart(),
};
