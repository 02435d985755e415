import { saveCompanionConsent } from '../../../database/companionRepository.js';
import { enterText, pressButton, pressTab, renderApp } from '../../support/app.js';

export const MESSAGES_ROUTE = 'POST /companion/messages';

/** Opens the chat with consent given. The server replies 'I’m here.' until its handler is replaced. */
export async function openChat({ sentMessageCount = 0, seedHistory } = {}) {
  const services = await renderApp();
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
  await pressTab('Companion chat');
  return services;
}

/** `response` is { status, data } or a promise of it. */
export function setResponse(services, response) {
  services.apiClient.routeHandlers[MESSAGES_ROUTE] = () => response;
}

export async function sendMessage(text) {
  await enterText('Message', text);
  await pressButton('Send');
}
