// Steps that a rower takes, shared by the end-to-end tests, the screenshots and the benchmark.
import { randomUUID } from 'node:crypto';
import { seedAccount } from '../../../dev/seed/index.js';

export function createLogin() {
  const subject = randomUUID();
  return { subject, email: `${subject.slice(0, 8)}@example.com` };
}

/** Creates an account on the emulators and returns its login. `seedOptions` are those of `seedAccount`. */
export async function createRower(seedOptions) {
  const login = createLogin();
  await seedAccount({ ...login, ...seedOptions });
  return login;
}

/** A string `name` must match in full. Screens below the top of the stack are not searched. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function chooseEffort(page, rpe) {
  return page.getByRole('radio', { name: `Effort ${rpe},` }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function waitForHome(page) {
  return page.getByRole('heading', { name: 'Home', exact: true }).waitFor();
}

export async function signIn(page, login) {
  const signInButton = getButton(page, 'Sign in with Google');
  await signInButton.waitFor();
  await page.evaluate(
    (chosenLogin) => window.bowballDev.idTokenProvider.setLoginChooser(() => chosenLogin),
    login,
  );
  await signInButton.click();
}

/** Loads the app, signs an existing account in, and waits for Home. */
export async function openApp(page, login) {
  await page.goto('/');
  await signIn(page, login);
  await waitForHome(page);
}

/** Moves the app's clock and the server's clock for the signed-in rower. */
export function setClock(page, dateTime) {
  return page.evaluate((value) => window.bowballDev.setClock(value), dateTime);
}

/** Logs a session from Home and waits for Result. `fields` maps field labels to text. */
export async function logSession(page, { type = 'Erg', fields, rpe }) {
  await getButton(page, 'Log').click();
  await chooseOption(page, type);
  await fillFields(page, fields);
  await chooseEffort(page, rpe);
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Result' }).waitFor();
}

/** Waits for views that measure their own size to render, and for transitions to end. */
export function waitForRender(page) {
  return page.evaluate(async () => {
    const LAYOUT_FRAME_COUNT = 5;
    for (let frame = 0; frame < LAYOUT_FRAME_COUNT; frame++) await new Promise(requestAnimationFrame);
    const transitions = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations === 1);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
  });
}
