import { FlashList } from '@shopify/flash-list';
import { act } from '@testing-library/react-native';

import { TransactionRow } from '../../src/components/transactions/TransactionRow';
import { addAccount, addTransaction } from '../support/factories';
import { advanceTime, createPhone, renderApp, screen } from '../support/renderApp';

jest.mock('../../src/components/transactions/TransactionRow', () => ({
  TransactionRow: jest.fn(() => null),
}));

// Unlike the real list, this one mounts every item, and renders each again when its data changes.
jest.mock('@shopify/flash-list', () => {
  const { Fragment } = jest.requireActual('react');
  return {
    FlashList: ({ data, renderItem, keyExtractor }) =>
      data.map((item) => <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>),
  };
});

async function addTransactions(database, accountId, date, count) {
  for (let index = 0; index < count; index++) await addTransaction(database, { accountId, date });
}

test('loading the next page renders only its own rows', async () => {
  const phone = await createPhone();
  const { id } = await addAccount(phone.database);
  await addTransactions(phone.database, id, '2026-06-02', 100);
  await addTransactions(phone.database, id, '2026-06-01', 3);
  await renderApp(phone);
  await advanceTime(100);
  jest.mocked(TransactionRow).mockClear();

  await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());
  await advanceTime(100);

  const renderedDates = jest
    .mocked(TransactionRow)
    .mock.calls.map(([{ transaction }]) => transaction.date);
  expect(renderedDates).toEqual(['2026-06-01', '2026-06-01', '2026-06-01']);
});
