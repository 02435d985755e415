import { create as createAxios } from 'axios';
import { UTC_OFFSET_HEADER } from '../domain/api.js';
import { createEmitter } from '../utils/emitter.js';
import { createSerialQueue } from '../utils/serialQueue.js';

const REQUEST_TIMEOUT_MS = 20_000;

function createAuthHeaders(credentials) {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

/** A null baseUrl makes every request fail. `adapter` replaces the transport of axios. */
export function createApiClient({ baseUrl, tokenStore, clock, adapter }) {
  const accountChanges = createEmitter();
  const enqueueWrite = createSerialQueue();
  let revision = 0;
  let pendingCredentials = null;
  let httpClient = null;

  // Created on first use, so that launch does not evaluate axios.
  function getHttpClient() {
    httpClient ??= createAxios({ adapter, timeout: REQUEST_TIMEOUT_MS });
    return httpClient;
  }

  function getAbsoluteUrl(path) {
    if (baseUrl === null) {
      throw new Error(`baseUrl is null, so ${path} is unreachable`);
    }
    return getHttpClient().getUri({ baseURL: baseUrl, url: path, allowAbsoluteUrls: false });
  }

  async function sendWithCredentials({ path, headers, ...axiosOptions }, credentials) {
    return getHttpClient().request({
      ...axiosOptions,
      url: getAbsoluteUrl(path),
      headers: {
        ...headers,
        ...createAuthHeaders(credentials),
        [UTC_OFFSET_HEADER]: clock.getTimestamp().utcOffsetMinutes,
      },
    });
  }

  // Without `data`, axios declares a form body, a content type that the server rejects.
  function sendPost(path, { data = {}, credentials = null } = {}) {
    return sendWithCredentials({ method: 'POST', path, data }, credentials);
  }

  /** Writes run one at a time, so canReplace receives the credentials that the write replaces. */
  function replaceCredentials(credentials, canReplace = () => true) {
    async function writeCredentials() {
      if (!canReplace(await tokenStore.readCredentials())) {
        return;
      }
      await (credentials
        ? tokenStore.writeCredentials(credentials)
        : tokenStore.deleteCredentials());
      revision += 1;
      accountChanges.emitEvent();
    }
    return enqueueWrite(writeCredentials);
  }

  async function readOrCreateCredentials() {
    if (!(await tokenStore.readCredentials())) {
      const { data } = await sendPost('/auth/guest');
      // A sign-in that completed during the request takes precedence.
      await replaceCredentials(
        { token: data.token, email: null },
        (storedCredentials) => storedCredentials === null,
      );
    }
    return tokenStore.readCredentials();
  }

  async function resolveCredentials(identity) {
    if (identity === 'none') {
      return null;
    }
    if (identity === 'optional') {
      return tokenStore.readCredentials();
    }
    // Concurrent requests share one guest.
    pendingCredentials ??= readOrCreateCredentials().finally(() => {
      pendingCredentials = null;
    });
    return pendingCredentials;
  }

  function discardRejectedToken(token) {
    return replaceCredentials(null, (storedCredentials) => storedCredentials?.token === token);
  }

  /**
   * Takes `path`, `identity` and axios options, and settles as axios does. `identity` is 'none',
   * 'optional' (send the token if there is one) or 'required' (create a guest if there is none).
   * After a 401 it discards the token and sends the request once more.
   */
  async function sendRequest({ identity = 'none', ...request }) {
    const credentials = await resolveCredentials(identity);
    try {
      return await sendWithCredentials(request, credentials);
    } catch (error) {
      if (!credentials || error.response?.status !== 401) {
        throw error;
      }
      await discardRejectedToken(credentials.token);
      return sendWithCredentials(request, await resolveCredentials(identity));
    }
  }

  return {
    sendRequest,
    getAbsoluteUrl,

    /** For a file download, which does not go through sendRequest. */
    getAuthHeaders: async (identity) => createAuthHeaders(await resolveCredentials(identity)),

    /** `email` is null unless signed in. `revision` increases whenever the token changes. */
    async getAccount() {
      const credentials = await tokenStore.readCredentials();
      return { email: credentials?.email ?? null, hasIdentity: credentials !== null, revision };
    },

    subscribeToAccount: accountChanges.addListener,

    /** Takes [{ role, text }] and returns { reply, flagged }. */
    async requestCompanionReply(messages) {
      const request = { method: 'POST', path: '/companion/messages', data: { messages } };
      return (await sendRequest({ ...request, identity: 'required' })).data;
    },

    async requestSignInCode(email) {
      await sendPost('/auth/request-code', { data: { email } });
    },

    async verifySignInCode({ email, code }) {
      // A guest's token lets the server move the guest's purchase to the account.
      const credentials = await tokenStore.readCredentials();
      const response = await sendPost('/auth/verify', { data: { email, code }, credentials });
      await replaceCredentials({ token: response.data.token, email });
    },

    /** Deletes the token of an account or a guest. It does not wait for the server. */
    async signOut() {
      const credentials = await tokenStore.readCredentials();
      if (credentials) {
        await replaceCredentials(null);
        sendPost('/auth/logout', { credentials }).catch(() => {
          // No copy of the token remains, and the server deletes the session when it expires.
        });
      }
    },

    async deleteAccount() {
      await sendRequest({ method: 'DELETE', path: '/auth/account', identity: 'optional' });
      await replaceCredentials(null);
    },
  };
}
