import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../domain/account.js';

const INSTRUCTION = `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
const FOOTNOTE =
  'If you didn’t ask for this, you can ignore it. Nobody can sign in without the code.';

const SERIF_FONTS = "Georgia, 'Times New Roman', serif";
const SANS_SERIF_FONTS = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Many mail clients support only tables and inline styles.
function renderHtml(code) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Stillpaw sign-in code</title>
  </head>
  <body style="margin: 0; background: #F7F4EE">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #F7F4EE">
      <tr><td align="center" style="padding: 40px 20px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; text-align: center; color: #1C2B3A">
          <tr><td style="padding-bottom: 20px; font: 600 13px/16px ${SANS_SERIF_FONTS}; letter-spacing: 3px; color: #7D5F1F">STILLPAW</td></tr>
          <tr><td style="padding: 32px 24px; border: 1px solid #E6E3DC; border-radius: 24px; background: #FFFFFF">
            <h1 style="margin: 0; font: 400 26px/32px ${SERIF_FONTS}">Your sign-in code</h1>
            <p style="margin: 22px 0; padding: 18px 0 18px 8px; border-radius: 16px; background: #F5E9CC; font: 600 34px/40px ${SANS_SERIF_FONTS}; letter-spacing: 8px">${code}</p>
            <p style="margin: 0; font: 16px/23px ${SANS_SERIF_FONTS}; color: #566474">${INSTRUCTION}</p>
          </td></tr>
          <tr><td style="padding: 20px 24px 0; font: 13px/19px ${SANS_SERIF_FONTS}; color: #566474">${FOOTNOTE}</td></tr>
        </table>
      </td></tr>
    </table>
  </body>
</html>`;
}

export function renderSignInEmail(code) {
  return {
    subject: `${code} is your Stillpaw sign-in code`,
    text: `Your Stillpaw sign-in code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: renderHtml(code),
  };
}
