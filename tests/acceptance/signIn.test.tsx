import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/server';
import { ApiError } from '../../src/services/api/apiError';
import { useSession } from '../../src/stores/session';
import {
  advanceTime,
  createPhone,
  pressControl,
  renderApp,
  screen,
  typeText,
} from '../support/renderApp';
import { createSignedInPhone, requestCode, submitSignIn } from '../support/signIn';
import {
  addNotes,
  EMAIL,
  holdResponses,
  listCalls,
  OTHER_EMAIL,
  readCloudNotes,
  readNotes,
} from '../support/syncPhone';

async function openSignIn(...notes) {
  const phone = await createPhone();
  if (notes.length > 0) await addNotes(phone, ...notes);
  await renderApp(phone, '/sign-in');
  return { phone, api: phone.services.api, server: phone.services.api.server };
}

async function openSignInOverOtherUser() {
  const phone = await createSignedInPhone({ email: OTHER_EMAIL });
  await addNotes(phone, 'Private');
  await phone.services.tokenStore.setToken(null);
  await renderApp(phone, '/sign-in');
  return { phone, server: phone.services.api.server };
}

test('signing in from Welcome stores the token and opens Log', async () => {
  const phone = await createPhone({ settings: { isWelcomeDone: false } });
  await renderApp(phone);
  await pressControl('Sign in');

  await submitSignIn(' Sam@Example.com ');

  expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
  expect(useSession.getState()).toEqual({ status: 'signedIn', email: EMAIL });
  expect(await phone.services.tokenStore.getToken()).not.toBeNull();
});

test('an invalid address is refused without a request', async () => {
  const { api } = await openSignIn();

  await requestCode('sam@example');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.calls).toEqual([]);
});

test.each([
  [{ kind: 'wrongCode' }, /isn't right/],
  [{ kind: 'expiredCode' }, /no longer works/],
  [{ kind: 'rateLimited', retryAfterSeconds: 150 }, /Try again in 3 minutes/],
  [{ kind: 'timeout' }, /took too long/],
  [{ kind: 'offline' }, /No connection/],
  [{ kind: 'serverError' }, /on our side/],
])('%j has its own message, and the user stays a guest with all data', async (failure, message) => {
  const { phone, server } = await openSignIn('Lunch');
  server.verifyCode = () => Promise.reject(new ApiError(failure));

  await submitSignIn();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(useSession.getState().status).toBe('guest');
  expect(await readNotes(phone)).toEqual(['Lunch']);
});

test.each(['481 516', '４８１５１６', 'Your code is 481516.'])(
  'the pasted text "%s" signs in',
  async (text) => {
    await openSignIn();
    await requestCode();

    await typeText('6-digit code', text);

    expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
  },
);

test('a code pasted after a wrong one replaces it', async () => {
  await openSignIn();
  await requestCode();
  await typeText('6-digit code', '000000');
  await screen.findByText(/isn't right/);

  await typeText('6-digit code', `000000${FAKE_SIGN_IN_CODE}`);

  expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
});

test('a new code can be sent once the timer ends', async () => {
  const { api } = await openSignIn();
  await requestCode();
  expect(await screen.findByText('Send a new code in 0:45')).toBeOnTheScreen();

  await advanceTime(45_000);
  await pressControl('Send a new code');

  expect(listCalls(api, 'requestCode')).toEqual([
    [EMAIL, 'en'],
    [EMAIL, 'en'],
  ]);
  expect(await screen.findByText('Send a new code in 0:45')).toBeOnTheScreen();
});

test('the app can be used before the first download ends', async () => {
  const { server } = await openSignIn();
  holdResponses(server, 'pullRecords');
  await submitSignIn();
  expect(await screen.findByRole('progressbar', { name: 'Getting your data' })).toBeOnTheScreen();

  await pressControl('Continue');

  expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
});

describe('over guest data', () => {
  test('a guest with three entries signs in and keeps them', async () => {
    const { server } = await openSignIn('Coffee', 'Lunch', 'Taxi');
    await submitSignIn();

    await pressControl('Keep my data');

    expect(await screen.findByText('Taxi')).toBeOnTheScreen();
    expect(readCloudNotes(server)).toEqual(['Coffee', 'Lunch', 'Taxi']);
  });

  test('declining offers an export before it erases', async () => {
    const { phone, server } = await openSignIn('Lunch');
    await submitSignIn();

    await pressControl("Don't keep it");
    await pressControl('Export CSV first');
    await pressControl('Erase and sign in');
    await screen.findByRole('tab', { name: 'Log' });

    expect(phone.services.files.sharedFiles[0].text).toContain('Lunch');
    expect([await readNotes(phone), readCloudNotes(server)]).toEqual([[], []]);
  });

  test('cancelling revokes the new session and keeps the guest', async () => {
    const { phone, api } = await openSignIn('Lunch');
    await submitSignIn();

    await pressControl('Cancel');

    expect(api.calls.map(({ method }) => method)).toEqual([
      'requestCode',
      'verifyCode',
      'revokeToken',
    ]);
    expect(await readNotes(phone)).toEqual(['Lunch']);
  });
});

describe("over another person's data", () => {
  test('the only choices are to erase it and to cancel', async () => {
    await openSignInOverOtherUser();

    await submitSignIn();

    expect(
      await screen.findByText(/belongs to alex@example.com.* 2 of their changes/),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Erase and sign in',
      'Cancel',
    ]);
  });

  test('erasing uploads none of it', async () => {
    const { phone, server } = await openSignInOverOtherUser();
    await submitSignIn();

    await pressControl('Erase and sign in');
    await screen.findByRole('tab', { name: 'Log' });

    expect([await readNotes(phone), readCloudNotes(server)]).toEqual([[], []]);
  });
});
