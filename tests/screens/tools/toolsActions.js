import { fireEvent, screen } from '@testing-library/react-native';
import { saveDraft } from '../../../database/draftRepository.js';
import { runAction } from '../../support/app.js';
import { setReadOnly } from '../../support/database.js';
import { renderRoute } from '../../support/renderRoute.js';

export function renderTools(options) {
  return renderRoute({ name: 'Tabs', params: { screen: 'Tools' } }, options);
}

export async function renderToolsWithEntry(saveEntry, fields) {
  const services = await renderTools();
  const entry = { ...fields, timestamp: services.clock.getTimestamp() };
  await saveEntry(await services.databaseConnection.getDatabase(), entry);
  return services;
}

export async function renderToolsWithDraft(draftKey, draft) {
  const services = await renderTools();
  await saveDraft(await services.databaseConnection.getDatabase(), draftKey, draft);
  return services;
}

export async function relaunchTools(services) {
  screen.unmount();
  await renderTools({ scenario: null, services });
}

export async function setDatabaseReadOnly(services, isReadOnly) {
  await setReadOnly(await services.databaseConnection.getDatabase(), isReadOnly);
}

/** Sends the screen reader's actionName, 'increment' or 'decrement', stepCount times. */
export async function adjustSlider(actionName, stepCount) {
  const slider = screen.getByRole('adjustable');
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await runAction(() =>
      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
    );
  }
}
