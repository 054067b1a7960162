import { toInstant } from '@bowball/domain';
import { expect, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { applyExampleEnvironment } from './environment.js';

const TODAY = '2026-05-12';
const FLUSH_DURATION_MS = 100;

applyExampleEnvironment();
jest.useFakeTimers({ now: toInstant(TODAY, '18:00'), doNotFake: ['nextTick', 'queueMicrotask'] });

let RootComponent;

// Text outside a Text component shows in a browser, but is an error on a phone.
function listTextOutsideText() {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
  expect(listTextOutsideText()).toEqual([]);
}

/** Renders the component that index.js registers. */
export async function launchApp() {
  jest.requireActual('../../../index.js');
  RootComponent ??= registerRootComponent.mock.lastCall[0];
  render(<RootComponent />);
  await flushUpdates();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Jest has no layout engine, and charts are drawn only once their width is known. */
export async function emitLayout() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 342, height: 600 } } };
  const views = screen.root.findAll((node) => node.type === 'View' && Boolean(node.props.onLayout));
  act(() => views.forEach((view) => view.props.onLayout(event)));
  await flushUpdates();
}
