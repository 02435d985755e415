import { saveCompanionConsent } from '../../../database/companionRepository.js';
import { getScenario } from '../../../dev/scenarios/index.js';
import { enterText, pressButton } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { renderRoute } from '../../support/renderRoute.js';

export const CHAT_TAB = { name: 'Tabs', params: { screen: 'Companion' } };
export const MESSAGES_ROUTE = 'POST /companion/messages';

/** Opens the chat with consent given. The server replies 'I’m here.' until its handler is replaced. */
export async function openChat({ sentMessageCount = 0, seedHistory } = {}) {
  const services = createTestServices();
  await getScenario('onboarded')(services);
  const database = await services.databaseConnection.getDatabase();
  const timestamp = services.clock.getTimestamp();
  await saveCompanionConsent(database, { isGranted: true, timestamp });
  await database
    .insertInto('companionUsage')
    .values({
      localDate: '2027-03-10',
      messageCount: sentMessageCount,
      updatedAt: timestamp.epochMs,
    })
    .execute();
  await seedHistory?.({ services, database, timestamp });
  setResponse(services, { data: { reply: 'I’m here.', flagged: false } });
  return renderRoute(CHAT_TAB, { scenario: null, services });
}

/** `response` is { status, data } or a promise of it. */
export function setResponse(services, response) {
  services.apiClient.routeHandlers[MESSAGES_ROUTE] = () => response;
}

export async function sendMessage(text) {
  await enterText('Message', text);
  await pressButton('Send');
}
