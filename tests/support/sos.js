import { advanceTimers, pressButton, renderApp } from './app.js';

/** Renders the app, presses SOS and returns the services. */
export async function launchSos(renderOptions) {
  const services = await renderApp(renderOptions);
  await pressButton('SOS');
  return services;
}

/** Waits until the button's guard against double taps has expired, then presses it. */
export async function pressGuardedButton(name) {
  await advanceTimers(1000);
  await pressButton(name);
}

export async function answerSosQuestion(answer) {
  await pressGuardedButton('It passed');
  await pressGuardedButton(answer);
}
