import { pressButton, renderApp } from './app.js';
import { pressGuardedButton } from './tapGuard.js';

/** Renders the app, presses SOS and returns the services. */
export async function launchSos(renderOptions) {
  const services = await renderApp(renderOptions);
  await pressButton('SOS');
  return services;
}

export async function answerSosQuestion(answer) {
  await pressGuardedButton('It passed');
  await pressGuardedButton(answer);
}
