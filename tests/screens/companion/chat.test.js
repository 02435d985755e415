import { fireEvent, screen } from '@testing-library/react-native';
import { seedCompanionHistory } from '../../../dev/scenarios/companion.js';
import {
  advanceClock,
  advanceTimers,
  enterText,
  pressButton,
  pressTab,
  renderApp,
  runAction,
} from '../../support/app.js';
import { setReadOnly } from '../../support/database.js';
import { showKeyboard } from '../../support/device.js';
import { renderRoute } from '../../support/renderRoute.js';
import { CHAT_TAB, MESSAGES_ROUTE, openChat, sendMessage, setResponse } from './chatActions.js';

const ERROR_TEXT = 'Couldn’t reach the companion, try again.';
const CONSENT_LABEL = 'I’m 18 or older and I agree';

/** Returns the accessible name of each bubble, oldest first. */
function getTranscript() {
  return screen
    .queryAllByRole('article')
    .map((bubble) => bubble.props['aria-label'])
    .reverse();
}

test('there is no composer before consent', async () => {
  await renderApp();

  await pressTab('Companion chat');

  expect(
    screen.getByText(/The last 20 go to our server and its AI model provider/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('consent opens the composer', async () => {
  await renderRoute(CHAT_TAB);

  await pressButton(CONSENT_LABEL);

  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test('consent creates no identity', async () => {
  const { apiClient } = await renderRoute(CHAT_TAB);

  await pressButton(CONSENT_LABEL);

  expect((await apiClient.getAccount()).hasIdentity).toBe(false);
});

test('withdrawing consent returns to the consent screen', async () => {
  await openChat();
  await pressButton('Chat options');

  await pressButton('Withdraw consent');

  expect(screen.getByRole('button', { name: CONSENT_LABEL })).toBeOnTheScreen();
});

test('a starter is sent with one tap', async () => {
  await openChat();

  await pressButton('I can’t sleep');

  expect(getTranscript()).toEqual(['You: I can’t sleep', 'Companion: I’m here.']);
});

test('a sent starter leaves the composer empty', async () => {
  await openChat();

  await pressButton('I can’t sleep');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a reply lowers the remaining count', async () => {
  await openChat();

  await sendMessage('Hello');

  expect(screen.getByText('9 left today')).toBeOnTheScreen();
});

test('the remaining count resets on the next local date', async () => {
  const services = await openChat({ sentMessageCount: 10 });

  await advanceClock(services, { hours: 14 });

  expect(screen.getByText('10 left today')).toBeOnTheScreen();
});

test('a double tap on Send sends one request', async () => {
  const { apiClient } = await openChat();
  await enterText('Message', 'Hello');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await pressButton('Send');

  const requests = apiClient.requests.filter(({ route }) => route === MESSAGES_ROUTE);
  expect(requests.map(({ data }) => data)).toEqual([
    { messages: [{ role: 'user', text: 'Hello' }] },
  ]);
});

test('the typing indicator is shown after 19 s', async () => {
  setResponse(await openChat(), new Promise(() => {}));
  await sendMessage('Hello');

  await advanceTimers(19_000);

  expect(getTranscript()).toEqual(['You: Hello', 'The companion is typing']);
});

test('a request without a reply becomes an error after 20 s', async () => {
  setResponse(await openChat(), new Promise(() => {}));
  await sendMessage('Hello');

  await advanceTimers(20_000);

  expect(screen.getByRole('alert')).toHaveTextContent(ERROR_TEXT);
});

test('a failed message is retried after a relaunch without a duplicate', async () => {
  const services = await openChat();
  setResponse(services, { status: 502 });
  await sendMessage('Hello');
  screen.unmount();
  await renderRoute(CHAT_TAB, { scenario: null, services });
  setResponse(services, { data: { reply: 'I’m here.', flagged: false } });

  await pressButton('Try again');

  expect(getTranscript()).toEqual(['You: Hello', 'Companion: I’m here.']);
});

test('a failed write keeps the draft', async () => {
  const services = await openChat();
  await setReadOnly(await services.databaseConnection.getDatabase(), true);

  await sendMessage('Hello');

  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t send/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('offline, Send is disabled with a reason', async () => {
  const { network } = await openChat();
  await enterText('Message', 'Hello');

  await runAction(() => network.setIsOnline(false));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('the 11th message of a day opens the paywall', async () => {
  await openChat({ sentMessageCount: 10 });

  await sendMessage('One more thing');

  expect(screen.getByRole('heading', { name: 'Stillpaw Premium' })).toBeOnTheScreen();
});

test('the 11th message is still the draft after the paywall closes', async () => {
  await openChat({ sentMessageCount: 10 });
  await sendMessage('One more thing');

  await pressButton('Close');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One more thing');
});

test('a message that the server refuses at its limit returns to the draft', async () => {
  setResponse(await openChat(), { status: 402 });
  await sendMessage('One more thing');

  await pressButton('Close');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One more thing');
  expect(getTranscript()).toEqual([]);
});

test('with premium, a refused message is sent again after a purchase registration', async () => {
  const services = await openChat();
  await runAction(() => services.billing.purchaseOutsideApp('premium_yearly'));
  setResponse(services, { status: 402 });
  services.apiClient.routeHandlers['POST /entitlement'] = () => {
    setResponse(services, { data: { reply: 'Go on.', flagged: false } });
    return { status: 200 };
  };

  await sendMessage('One more thing');

  expect(getTranscript()).toEqual(['You: One more thing', 'Companion: Go on.']);
});

test.each([
  ['2027-03-10', '0 left today'],
  ['2027-03-09', '10 left today'],
])('on 2027-03-10, a refusal for %s shows "%s"', async (localDate, expectedText) => {
  setResponse(await openChat(), { status: 402, data: { details: { localDate } } });

  await sendMessage('Hello');

  expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Clear history deletes the messages', async () => {
  await openChat();
  await sendMessage('Hello');
  await pressButton('Chat options');
  await pressButton('Clear history');

  await pressButton('Delete messages');

  expect(screen.getByRole('heading', { name: 'Start wherever you are' })).toBeOnTheScreen();
});

test('each day has one separator', async () => {
  await openChat({
    seedHistory: (context) => seedCompanionHistory({ ...context, historyScale: 0.0012 }),
  });

  await sendMessage('Hello');

  const separators = screen.getAllByRole('heading', { name: /^Today$|February/ });
  expect(separators.map(({ props }) => props.children)).toEqual(['Today', 'Saturday, February 6']);
});

test('the same input moves above the keyboard and left of SOS', async () => {
  await openChat();
  const input = screen.getByLabelText('Message');

  await showKeyboard(300);

  expect(screen.getByTestId('composer')).toHaveStyle({ marginBottom: 308, marginRight: 86 });
  expect(input).toBeOnTheScreen();
});

test('text typed while a message is being stored stays in the composer', async () => {
  await openChat();
  await enterText('Message', 'Hello.');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await enterText('Message', 'Hello. And one more thing');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('And one more thing');
});
