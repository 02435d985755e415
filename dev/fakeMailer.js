/** Records each code instead of sending it, and calls onSend({ email, code }). */
export function createFakeMailer({ onSend } = {}) {
  const codesByEmail = new Map();

  return {
    async sendSignInCode({ email, code }) {
      codesByEmail.set(email, code);
      onSend?.({ email, code });
    },

    getLatestCode: (email) => codesByEmail.get(email),
  };
}
