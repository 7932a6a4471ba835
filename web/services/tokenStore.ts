import type {TokenStore} from '../../src/services/types';

const STORAGE_KEY = 'clasp.tokens';

export const browserTokenStore: TokenStore = {
  loadTokens: async () =>
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  saveTokens: async tokens =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};

/** Reloading drops the data that this tab still holds in memory. */
export const reloadOnSignOutInAnotherTab = (): void =>
  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY && event.newValue === null) {
      window.location.replace('/');
    }
  });
