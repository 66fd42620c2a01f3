import { createPhone, pressControl, renderApp, screen } from '../support/renderApp';

test('a first launch opens Welcome', async () => {
  const phone = await createPhone({ settings: { isWelcomeDone: false } });

  await renderApp(phone);

  expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
});

test('a database from a newer release is reported', async () => {
  const phone = await createPhone();
  await phone.connection.query('PRAGMA user_version = 999');

  await renderApp(phone);

  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
});

test('the app starts after a failed open is retried', async () => {
  const phone = await createPhone();
  await phone.connection.query('PRAGMA user_version = 999');
  await renderApp(phone);
  await phone.connection.query('PRAGMA user_version = 1');

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
});
