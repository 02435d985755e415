import { pressButton, renderApp } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';

export const rejectOnce = (service, methodName) =>
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));

export async function openSettings(services = createTestServices()) {
  await renderApp({ services });
  await pressButton('Settings');
  return services;
}
