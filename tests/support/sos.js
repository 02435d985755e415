import { pressButton } from './app.js';
import { renderRoute } from './renderRoute.js';
import { pressGuardedButton } from './tapGuard.js';

/** Renders a screen that is cheaper than Home, presses SOS and returns the services. */
export async function launchSos(renderOptions) {
  const services = await renderRoute({ name: 'Disclaimer' }, renderOptions);
  await pressButton('SOS');
  return services;
}

export async function answerSosQuestion(answer) {
  await pressGuardedButton('It passed');
  await pressGuardedButton(answer);
}
