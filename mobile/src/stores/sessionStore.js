import { createStore } from 'zustand/vanilla';
import { createApi } from '../services/api.js';
import { openAccount } from '../sync/account.js';

/**
 * The one state that decides what the app shows: starting, signed out (`account` null) or signed in.
 * `device` is all that the sync code needs of the platform: { baseUrl, adapter, storage, secrets,
 * randomId, random, now, schedule, timezone }.
 */
export function createSessionStore(device) {
  const store = createStore(() => ({ isStarting: true, account: null, wasExpired: false }));
  const api = createApi(device);

  async function end(wipe) {
    const { account } = store.getState();
    if (!account) return;
    const closed = account.close(wipe);
    store.setState({ account: null, wasExpired: wipe === 'cache' });
    await Promise.all([closed, device.secrets.clear()]);
  }

  async function open(credentials) {
    let isRefused = false;
    const onUnauthenticated = () => {
      isRefused = true;
      end('cache');
    };
    const account = await openAccount(credentials, { api, device, onUnauthenticated });
    store.setState({ account, isStarting: false, wasExpired: false });
    // The refusal may have come while the cache was still loading.
    if (isRefused) await end('cache');
  }

  return Object.assign(store, {
    /** For the routes that need no account. */
    request: api,

    async start() {
      const credentials = await device.secrets.read();
      if (credentials) await open(credentials);
      else store.setState({ isStarting: false });
    },

    async signIn({ token, user }) {
      const credentials = { token, userId: user.id };
      await device.secrets.write(credentials);
      await open(credentials);
    },

    async signOut() {
      const { token } = store.getState().account;
      await end('all');
      // Offline, the token is gone from this device all the same.
      api('POST', '/auth/sign-out', { token }).catch(() => {});
    },

    async deleteAccount(confirm) {
      const { account } = store.getState();
      await api('DELETE', '/me', { token: account.token, body: { confirm } });
      await end('all');
      // The feed may have seen the 401 first, which keeps the queue.
      await account.close('all');
      store.setState({ wasExpired: false });
    },
  });
}
