import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App.js';
import { getScenario } from '../../dev/scenarios/index.js';
import { HOUR_MS, MINUTE_MS } from '../../utils/dates.js';
import { createTestServices } from './createTestServices.js';
import { selectAllRows } from './database.js';

// A query result renders a component that starts the next query; this bounds the chain's length.
const FLUSH_PASS_COUNT = 6;

/** Completes pending queries, mutations and renders. Each pass advances time by 1 ms. */
async function flushUpdates() {
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Runs an action that changes app state, such as a call on a stand-in, and flushes the updates. */
export async function runAction(action) {
  await act(async () => {
    await action();
  });
  await flushUpdates();
}

/** Seeds `scenario` (null for none), renders the whole app and returns its services. */
export async function renderApp({
  scenario = 'onboarded',
  services = createTestServices(),
  wrapper,
} = {}) {
  if (scenario) {
    await getScenario(scenario)(services);
  }
  render(<App services={services} />, { wrapper });
  await flushUpdates();
  return services;
}

/** Discards all React state and starts again on the stored data, as after a kill. */
export async function relaunchApp(services) {
  screen.unmount();
  await renderApp({ scenario: null, services });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);

export const pressTab = (name) => pressControl('tab', name);

export const pressRadio = (name) => pressControl('radio', name);

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Lets durationMs elapse, running every timer on the way. For seconds and minutes. */
export async function advanceTimers(durationMs) {
  await runAction(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the wall clock without running timers. For hours and days. */
export async function advanceClock(services, { days = 0, hours = 0, minutes = 0 }) {
  await runAction(() =>
    services.clock.advanceTime((days * 24 + hours) * HOUR_MS + minutes * MINUTE_MS),
  );
}

export async function readTable(services, tableName) {
  return selectAllRows(await services.databaseConnection.getDatabase(), tableName);
}
