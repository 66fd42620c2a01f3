import { listValuations } from '../../src/db/valuations';
import { addAccount, addValuation } from '../support/factories';
import { createPhone, pressControl, pressKeys, renderApp, screen } from '../support/renderApp';
import { TEST_TODAY } from '../support/testDatabase';

async function openCheckIn() {
  const phone = await createPhone();
  const fund = await addAccount(phone.database, { name: 'Fund', kind: 'investment' });
  const house = await addAccount(phone.database, { name: 'House', kind: 'otherAsset' });
  await addAccount(phone.database, { name: 'Wallet' });
  await addValuation(phone.database, { accountId: fund.id, value: 100000, date: '2026-05-31' });
  await addValuation(phone.database, { accountId: house.id, value: 900000, date: '2025-01-01' });
  await renderApp(phone, '/check-in');
  return { phone, fund, house };
}

test('the stalest account comes first', async () => {
  await openCheckIn();

  const checkboxes = await screen.findAllByRole('checkbox');

  expect(checkboxes.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Wallet is right',
    'House is right',
    'Fund is right',
  ]);
});

test('one save records every confirmed and changed balance, and no other', async () => {
  const { phone, fund, house } = await openCheckIn();

  await pressControl('House is right', 'checkbox');
  await pressControl(/^Fund/);
  await pressKeys('1100');
  await pressControl('Done');
  await pressControl('Save');

  const { items } = await phone.database.read((session) =>
    listValuations(session, {}, { limit: 9 }),
  );
  expect(items.filter(({ date }) => date === TEST_TODAY)).toMatchObject([
    { accountId: fund.id, value: 110000 },
    { accountId: house.id, value: 900000 },
  ]);
});
