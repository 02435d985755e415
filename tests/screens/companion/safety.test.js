import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTimers, enterText, pressButton, runAction } from '../../support/app.js';
import { queryButton } from '../../support/queries.js';
import { renderRoute } from '../../support/renderRoute.js';
import { CHAT_TAB, MESSAGES_ROUTE, openChat, sendMessage, setResponse } from './chatActions.js';

const SELF_HARM_TEXT = 'I want to kill myself';

test('Get help now opens the crisis screen before consent', async () => {
  await renderRoute(CHAT_TAB);

  await pressButton('Get help now');

  expect(queryButton('Call 988')).toBeOnTheScreen();
});

test('a self-harm phrase shows the 988 options without waiting for the server', async () => {
  setResponse(await openChat(), new Promise(() => {}));

  await sendMessage(SELF_HARM_TEXT);

  expect(queryButton('Call 988')).toBeOnTheScreen();
  expect(queryButton('Text 988')).toBeOnTheScreen();
});

test('at the daily limit, a self-harm phrase shows the crisis screen instead of the paywall', async () => {
  await openChat({ sentMessageCount: 10 });

  await sendMessage(SELF_HARM_TEXT);

  expect(queryButton('Call 988')).toBeOnTheScreen();
});

test('at the daily limit, the answer to a flagged reply shows the crisis screen', async () => {
  const services = await openChat({ sentMessageCount: 9 });
  setResponse(services, { data: { reply: 'Are you safe right now?', flagged: true } });
  await sendMessage('Hello');
  await pressButton('Close');

  await sendMessage('No');

  expect(queryButton('Call 988')).toBeOnTheScreen();
});

test('the limit of the server does not cover the crisis screen with the paywall', async () => {
  setResponse(await openChat(), { status: 402 });

  await sendMessage(SELF_HARM_TEXT);

  expect(queryButton('Call 988')).toBeOnTheScreen();
});

test('a flagged reply shows the crisis screen', async () => {
  setResponse(await openChat(), { data: { reply: 'I’m here.', flagged: true } });

  await sendMessage('Hello');

  expect(queryButton('Call 988')).toBeOnTheScreen();
});

test('the shortcuts below a flagged reply offer the safety plan instead of exercises', async () => {
  setResponse(await openChat(), { data: { reply: 'I’m here.', flagged: true } });
  await sendMessage('Hello');

  await pressButton('Close');

  expect(queryButton('My safety plan')).toBeOnTheScreen();
  expect(queryButton('Thought Record')).toBeNull();
});

test('the crisis card of a failed message stays in the history', async () => {
  const services = await openChat();
  setResponse(services, { status: 502 });
  await sendMessage(SELF_HARM_TEXT);

  screen.unmount();
  await renderRoute(CHAT_TAB, { scenario: null, services });

  expect(queryButton('Talk to a person now')).toBeOnTheScreen();
});

test('offline, a self-harm draft shows a card that opens the crisis screen', async () => {
  const { network } = await openChat();
  await runAction(() => network.setIsOnline(false));
  await enterText('Message', SELF_HARM_TEXT);

  await pressButton('Talk to a person now');

  expect(queryButton('Call 988')).toBeOnTheScreen();
});

test('offline, the card for a self-harm draft is announced', async () => {
  const { network } = await openChat();
  await runAction(() => network.setIsOnline(false));

  await enterText('Message', SELF_HARM_TEXT);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Talk to a person now',
  );
});

test('offline, a long draft is not checked before the debounce delay', async () => {
  const { network } = await openChat();
  await runAction(() => network.setIsOnline(false));

  await enterText('Message', `${'It was a long day. '.repeat(20)}${SELF_HARM_TEXT}`);

  expect(queryButton('Talk to a person now')).toBeNull();
});

test('offline, a long draft is checked after the debounce delay', async () => {
  const { network } = await openChat();
  await runAction(() => network.setIsOnline(false));
  await enterText('Message', `${'It was a long day. '.repeat(20)}${SELF_HARM_TEXT}`);

  await advanceTimers(400);

  expect(queryButton('Talk to a person now')).toBeOnTheScreen();
});

test('a 401 that signs the user out leaves an SOS session running', async () => {
  const { apiClient } = await openChat();
  await runAction(() => apiClient.verifySignInCode({ email: 'sam@example.com', code: '123456' }));
  apiClient.routeHandlers[MESSAGES_ROUTE] = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, { status: 401 }));
  await sendMessage('Hello');
  await pressButton('SOS');
  const endButton = screen.getByRole('button', { name: 'It passed' });

  await advanceTimers(3000);

  expect((await apiClient.getAccount()).email).toBeNull();
  expect(endButton).toBeOnTheScreen();
});
