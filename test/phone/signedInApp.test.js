import { afterEach, beforeAll, beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLastNotificationResponse, requestPermissionsAsync } from 'expo-notifications';
import { SCREENS_BY_APP_STATUS } from '../../app/navigation/screens.js';
import { readSettings } from '../../app/phone/settings.js';
import sampleScan from '../fixtures/sample-scan.json';
import { emitLayout, flushUpdates, launchApp, pressControl } from './support/releaseApp.jsx';
import { storeFirebaseUser, storeSampleLog } from './support/storedAccount.js';

const SCREENS = SCREENS_BY_APP_STATUS.ready;

let records;

beforeAll(() => storeFirebaseUser(readSettings().firebase));

beforeEach(async () => {
  records = await storeSampleLog();
});

afterEach(() => AsyncStorage.clear());

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

function getRouteParams(routeName) {
  const sessionId = records.findLast(({ intervals }) => intervals?.length > 0).id;
  return {
    Result: { sessionId },
    ShareCard: { sessionId },
    LogSession: { sessionId },
    PlannedSessionEdit: { plannedSessionId: records.findLast(({ plannedMin }) => plannedMin).id },
    PieceHistory: { pieceKey: 'dist:2000' },
    ScanReview: { scan: { scanId: 'scan', imageRefs: ['photo'], result: sampleScan } },
  }[routeName];
}

test('a restart with no connection opens Home from stored data', async () => {
  await launchApp();
  expect(getHeading('Recent sessions')).toBeOnTheScreen();
});

test('launching does not prompt for notifications', async () => {
  await launchApp();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each(['Plan', 'Progress'])('the %s tab renders', async (tabName) => {
  await launchApp();
  fireEvent.press(screen.getByText(tabName));
  await flushUpdates();
  await emitLayout();
  expect(getHeading(tabName)).toBeOnTheScreen();
});

test.each(Object.keys(SCREENS))('the %s route renders', async (routeName) => {
  await launchApp();
  const { navigation } = screen.UNSAFE_getByType(SCREENS.Tabs()).props;
  await act(async () => navigation.navigate(routeName, getRouteParams(routeName)));
  await emitLayout();
  expect(screen.UNSAFE_queryAllByType(SCREENS[routeName]())).toHaveLength(1);
});

test('a saved session is on Home after a restart', async () => {
  await launchApp();
  await pressControl('Log');
  fireEvent.changeText(screen.getByLabelText('Time'), '6:31.7');
  fireEvent.changeText(screen.getByLabelText(/^Distance/), '2000');
  await pressControl('Effort 9, Hard', 'radio');
  await pressControl('Save');
  expect(getHeading('Result')).toBeOnTheScreen();

  screen.unmount();
  await launchApp();
  expect(screen.getAllByText(/6:31\.7/)).not.toHaveLength(0);
});

test('launching from "Log tonight" opens the form for that day', async () => {
  const notification = { request: { identifier: 'log-tonight:2026-05-07' } };
  getLastNotificationResponse.mockReturnValueOnce({ notification });
  await launchApp();
  expect(screen.getByRole('button', { name: 'Date' })).toHaveTextContent('7 May 2026');
});
