import { createFakeServer } from '../../dev/fakes/server';
import {
  addNotes,
  EMAIL,
  holdResponses,
  launchPhone,
  launchSignedInPhone,
  OTHER_EMAIL,
  readCloudNotes,
  readNotes,
  signIn,
  waitForSync,
} from '../../tests/support/syncPhone';

let server;
beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
});

async function addNotesAndSync(phone, ...notes) {
  await addNotes(phone, ...notes);
  await waitForSync();
}

async function launchExpiredPhone(...notes) {
  const phone = await launchSignedInPhone(server);
  server.endSessions();
  await addNotesAndSync(phone, ...notes);
  return phone;
}

describe('launch', () => {
  test('a guest makes no call', async () => {
    const phone = await launchPhone(server);

    await addNotesAndSync(phone, 'Lunch');

    expect(phone.api.calls).toEqual([]);
  });

  test('a signed-in user stays signed in', async () => {
    const { connection, tokenStore } = await launchSignedInPhone(server);

    const phone = await launchPhone(server, { connection, tokenStore });

    expect(phone.session).toEqual({ status: 'signedIn', email: EMAIL });
  });

  test('a token that survived a reinstall is removed unused', async () => {
    const { tokenStore } = await launchSignedInPhone(server);

    const phone = await launchPhone(server, { tokenStore });
    await waitForSync();

    expect(await tokenStore.getToken()).toBeNull();
    expect(phone.api.calls).toEqual([]);
  });

  test('a database restored without its token asks to sign in again', async () => {
    const { connection } = await launchSignedInPhone(server);

    const phone = await launchPhone(server, { connection });

    expect(phone.session).toEqual({ status: 'expired', email: EMAIL });
  });
});

describe('signing in', () => {
  test('a guest with three entries keeps them', async () => {
    const phone = await launchPhone(server);
    await addNotesAndSync(phone, 'Coffee', 'Lunch', 'Taxi');

    await signIn(phone);

    expect(await readNotes(phone)).toEqual(['Coffee', 'Lunch', 'Taxi']);
    expect(readCloudNotes(server)).toEqual(['Coffee', 'Lunch', 'Taxi']);
  });

  test('declined guest data is replaced by the cloud copy, and never uploaded', async () => {
    await addNotesAndSync(await launchSignedInPhone(server), 'Cloud');
    const phone = await launchPhone(server);
    await addNotesAndSync(phone, 'Guest');

    await signIn(phone, { choice: 'erase' });

    expect([await readNotes(phone), readCloudNotes(server)]).toEqual([['Cloud'], ['Cloud']]);
  });

  test('the same email under a new user id uploads everything again', async () => {
    const [phoneA, phoneB] = [await launchSignedInPhone(server), await launchSignedInPhone(server)];
    await addNotesAndSync(phoneA, 'Lunch');
    await phoneB.manager.deleteUser();

    await signIn(phoneA);

    expect(readCloudNotes(server)).toEqual(['Lunch']);
  });

  test('the same email under a new user id downloads from the start', async () => {
    const [phoneA, phoneB] = [await launchSignedInPhone(server), await launchSignedInPhone(server)];
    await addNotesAndSync(phoneA, 'Lunch');
    await phoneB.manager.deleteUser();
    await signIn(phoneB);
    await addNotesAndSync(phoneB, 'Taxi');

    await signIn(phoneA);

    expect(await readNotes(phoneA)).toEqual(['Lunch', 'Taxi']);
  });

  test("another person's data cannot be kept", async () => {
    const phone = await launchExpiredPhone('Private');

    await expect(signIn(phone, { email: OTHER_EMAIL })).rejects.toThrow('otherUser');
    await waitForSync();

    expect(await readNotes(phone)).toEqual(['Private']);
    expect(server.getCloudCopy(OTHER_EMAIL).listRecords()).toEqual([]);
  });

  test("another person's data is erased without being uploaded", async () => {
    const phone = await launchExpiredPhone('Private');

    await signIn(phone, { email: OTHER_EMAIL, choice: 'erase' });

    expect([await readNotes(phone), readCloudNotes(server, OTHER_EMAIL)]).toEqual([[], []]);
  });

  test("the previous user's late response does not reach the next user", async () => {
    const [phone, otherPhone] = [
      await launchSignedInPhone(server),
      await launchSignedInPhone(server),
    ];
    const releaseResponses = holdResponses(server, 'pullRecords');
    await addNotesAndSync(otherPhone, 'Private');
    await phone.manager.signOut('erase');
    await signIn(phone, { email: OTHER_EMAIL });

    await releaseResponses();

    expect(await readNotes(phone)).toEqual([]);
  });
});

describe('after a 401', () => {
  test('the data stays and the token is removed', async () => {
    const phone = await launchExpiredPhone('Lunch');

    expect(phone.session).toEqual({ status: 'expired', email: EMAIL });
    expect(await readNotes(phone)).toEqual(['Lunch']);
    expect(await phone.tokenStore.getToken()).toBeNull();
  });

  test('a refused request ends the session even with no live socket', async () => {
    server.openLiveSocket = () => () => {};

    const phone = await launchExpiredPhone('Lunch');

    expect(phone.session.status).toBe('expired');
  });

  test('the same user resumes with nothing lost', async () => {
    const phone = await launchExpiredPhone('Lunch');

    await signIn(phone);

    expect(readCloudNotes(server)).toEqual(['Lunch']);
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const phone = await launchSignedInPhone(server);
    const token = await phone.tokenStore.getToken();

    await phone.manager.signOut('keep');

    expect(await phone.tokenStore.getToken()).toBeNull();
    await expect(server.pullRecords(token, null, 1)).rejects.toThrow('unauthorized');
  });

  test('offline keeps unsynced changes for the next sign-in', async () => {
    const phone = await launchSignedInPhone(server);
    phone.api.setOnline(false);
    await addNotesAndSync(phone, 'Lunch');

    await phone.manager.signOut('keep');
    phone.api.setOnline(true);
    await signIn(phone);

    expect(readCloudNotes(server)).toEqual(['Lunch']);
  });

  test('with an erase leaves the cloud copy whole', async () => {
    const phone = await launchSignedInPhone(server);
    await addNotesAndSync(phone, 'Lunch');

    await phone.manager.signOut('erase');
    await waitForSync();

    expect([await readNotes(phone), readCloudNotes(server)]).toEqual([[], ['Lunch']]);
    expect(phone.session).toEqual({ status: 'guest', email: null });
  });

  test.each(['keep', 'erase'])('with "%s" drops a response that arrives later', async (choice) => {
    const [phone, otherPhone] = [
      await launchSignedInPhone(server),
      await launchSignedInPhone(server),
    ];
    const releaseResponses = holdResponses(server, 'pullRecords');
    await addNotesAndSync(otherPhone, 'Late');

    await phone.manager.signOut(choice);
    await releaseResponses();

    expect(await readNotes(phone)).toEqual([]);
  });
});

describe('deleting the user', () => {
  test('erases the phone and the cloud copy', async () => {
    const phone = await launchSignedInPhone(server);
    await addNotesAndSync(phone, 'Lunch');

    await phone.manager.deleteUser();
    await waitForSync();

    expect([await readNotes(phone), readCloudNotes(server)]).toEqual([[], []]);
    expect(phone.session).toEqual({ status: 'guest', email: null });
  });

  test('offline erases nothing', async () => {
    const phone = await launchSignedInPhone(server);
    await addNotesAndSync(phone, 'Lunch');
    phone.api.setOnline(false);

    await expect(phone.manager.deleteUser()).rejects.toThrow('offline');

    expect(await readNotes(phone)).toEqual(['Lunch']);
    expect(phone.session.status).toBe('signedIn');
  });
});
