import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createMailer } from '../src/mailer.js';
import { createTestBackend } from './support/backend.js';

const EMAIL = 'sam@example.com';

async function createSmtpBackend(testContext, { deliveryError, configuration } = {}) {
  const emails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      emails.push({ recipients, source: (await text(stream)).replaceAll('=\r\n', '') });
      callback(deliveryError);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  testContext.after(() => smtpServer.close());

  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
  const mailer = createMailer({ smtpUrl, from: 'Stillpaw <hello@example.com>' });
  return { ...createTestBackend({ mailer, configuration }), emails };
}

const readCode = ({ source }) => source.match(/^Subject: (\d{6}) /m)[1];

test('the email goes to the requested address only', async (testContext) => {
  const backend = await createSmtpBackend(testContext);

  await backend.sendCodeRequest(EMAIL);

  assert.deepEqual(backend.emails[0].recipients, ['sam@example.com']);
});

test('the code that arrives over SMTP signs in', async (testContext) => {
  const backend = await createSmtpBackend(testContext);
  await backend.sendCodeRequest(EMAIL);
  const body = { email: EMAIL, code: readCode(backend.emails[0]) };

  const response = await backend.sendRequest('POST', '/auth/verify', { body });

  assert.equal(response.statusCode, 200);
});

test('the text part and the HTML part both contain the code', async (testContext) => {
  const backend = await createSmtpBackend(testContext);

  await backend.sendCodeRequest(EMAIL);

  const [email] = backend.emails;
  const code = readCode(email);
  assert.match(email.source, new RegExp(`text/plain.*${code}.*text/html.*>${code}<`, 's'));
});

test('a rejected delivery gets 502', async (testContext) => {
  const backend = await createSmtpBackend(testContext, { deliveryError: new Error('Rejected') });

  const response = await backend.sendCodeRequest(EMAIL);

  assert.equal(response.statusCode, 502);
});

test('a rejection is logged without the address that it quotes', async (testContext) => {
  const logLines = [];
  const backend = await createSmtpBackend(testContext, {
    deliveryError: new Error(`No mailbox for ${EMAIL}`),
    configuration: { logger: { stream: { write: (line) => logLines.push(line) } } },
  });

  await backend.sendCodeRequest(EMAIL);

  assert.match(logLines.join(''), /SMTP delivery failed/);
  assert.doesNotMatch(logLines.join(''), /sam@example/);
});
