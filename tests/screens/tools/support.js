import { pressTab, relaunchApp, renderApp } from '../../support/app.js';
import { setReadOnly } from '../../support/database.js';

export async function renderTools(options) {
  const services = await renderApp(options);
  await pressTab('Tools');
  return services;
}

export async function relaunchTools(services) {
  await relaunchApp(services);
  await pressTab('Tools');
}

export async function setDatabaseReadOnly(services, isReadOnly) {
  await setReadOnly(await services.databaseConnection.getDatabase(), isReadOnly);
}
