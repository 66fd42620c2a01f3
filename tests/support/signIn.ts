import { advanceTime, createPhone, pressControl, typeText } from './renderApp';
import { EMAIL, requestCredentials } from './syncPhone';
import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/server';
import { assignOwner } from '../../src/sync/ownership';

/** A phone before launch whose user signed in earlier. */
export async function createSignedInPhone({ email = EMAIL, ...options } = {}) {
  const phone = await createPhone(options);
  const credentials = await requestCredentials(phone.services.api.server, email);
  await phone.database.write((session) => assignOwner(session, credentials, 'keep'));
  await phone.services.tokenStore.setToken(credentials.token);
  return phone;
}

export async function requestCode(email = EMAIL) {
  await typeText('Email', email);
  await pressControl('Send code');
}

/** Fills both steps of the open sign-in screen. */
export async function submitSignIn(email = EMAIL) {
  await requestCode(email);
  await typeText('6-digit code', FAKE_SIGN_IN_CODE);
  await advanceTime(100);
}
