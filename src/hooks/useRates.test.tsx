import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useAutomaticRatesRefresh, useRequestRates } from './useRates';
import { addAccount } from '../../tests/support/factories';
import { advanceTime, createPhone } from '../../tests/support/renderApp';
import { AppProviders } from '../components/root/AppProviders';
import { DatabaseProvider } from '../components/root/DatabaseProvider';
import { ReferenceDataProvider } from '../components/root/ReferenceDataProvider';
import { useDatabase } from '../contexts/database';
import { useReferenceData } from '../contexts/referenceData';
import { ServicesContext } from '../contexts/services';
import { eraseAllData } from '../db/eraseAllData';

function useRatesFixture() {
  useAutomaticRatesRefresh();
  const { rateTables } = useReferenceData();
  return { rateTables, database: useDatabase(), requestRates: useRequestRates() };
}

async function renderRates(phone) {
  const { result } = renderHook(useRatesFixture, {
    wrapper: ({ children }) => (
      <ServicesContext value={phone.services}>
        <AppProviders>
          <DatabaseProvider>
            <ReferenceDataProvider>{children}</ReferenceDataProvider>
          </DatabaseProvider>
        </AppProviders>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  await advanceTime(100);
  return result;
}

async function createPhoneWithEuros() {
  const phone = await createPhone();
  await addAccount(phone.database, { currency: 'EUR' });
  return phone;
}

test('the first foreign account fetches rates', async () => {
  const result = await renderRates(await createPhone());

  await act(() => addAccount(result.current.database, { currency: 'EUR' }));

  await waitFor(() => expect(result.current.rateTables).toHaveLength(1));
});

test('returning to the foreground retries a failed request', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const phone = await createPhoneWithEuros();
  jest.spyOn(phone.services.api.server, 'getRates').mockRejectedValueOnce(new Error('timeout'));
  const result = await renderRates(phone);
  expect(result.current.rateTables).toEqual([]);

  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  await waitFor(() => expect(result.current.rateTables).toHaveLength(1));
});

test('overlapping calls share one request', async () => {
  const phone = await createPhone();
  const { requestRates } = (await renderRates(phone)).current;

  await act(() => Promise.all([requestRates(), requestRates()]));

  expect(phone.services.api.calls).toHaveLength(1);
});

test('erasing the data empties the loaded rate tables', async () => {
  const result = await renderRates(await createPhoneWithEuros());
  await waitFor(() => expect(result.current.rateTables).toHaveLength(1));

  await act(() => result.current.database.write(eraseAllData));

  await waitFor(() => expect(result.current.rateTables).toEqual([]));
});
