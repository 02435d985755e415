import { createTransport } from 'nodemailer';
import { renderSignInEmail } from './signInEmail.js';

// nodemailer's default timeouts are far longer than the app waits for a response.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, from }) {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode({ email, code }) {
      await transport.sendMail({ from, to: email, ...renderSignInEmail(code) }).catch((error) => {
        // error.message can quote the address, which must not reach the logs.
        throw new Error(
          `sendMail failed with code ${error.code} and responseCode ${error.responseCode ?? 'none'}`,
        );
      });
    },
  };
}
