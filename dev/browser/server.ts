import { createHttpApi } from '../../src/services/api/httpApi';
import type { Services } from '../../src/services/types';
import { createFakeApi, type FakeApi } from '../fakes/api';

const TOKEN_KEY = 'sessionToken';

/** Follows the browser's offline switch. Browser tests reach it as `window.fakeApi`. */
function createBrowserFakeApi(): FakeApi {
  const fakeApi = createFakeApi();
  addEventListener('online', () => fakeApi.setOnline(true));
  addEventListener('offline', () => fakeApi.setOnline(false));
  Object.assign(window, { fakeApi });
  return fakeApi;
}

/** The `apiUrl` item of localStorage selects another server: its address, or `fake`. */
export function createBrowserServerServices(
  deviceServices: Services,
): Pick<Services, 'api' | 'network' | 'tokenStore'> {
  const tokenStore: Services['tokenStore'] = {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) =>
      token === null ? localStorage.removeItem(TOKEN_KEY) : localStorage.setItem(TOKEN_KEY, token),
  };
  const apiUrl = localStorage.getItem('apiUrl');
  if (apiUrl === 'fake') {
    const fakeApi = createBrowserFakeApi();
    return { api: fakeApi, network: fakeApi, tokenStore };
  }
  const api = apiUrl ? createHttpApi(apiUrl) : deviceServices.api;
  return { api, network: deviceServices.network, tokenStore };
}
