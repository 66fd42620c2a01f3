import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openConnection } from './ledgerDirectory';
import { createFakeServer } from '../../dev/fakes/server';
import { addAccount, addTransaction } from '../support/factories';
import {
  addNotes,
  launchSignedInPhone,
  OTHER_EMAIL,
  readNotes,
  signIn,
} from '../support/syncPhone';

const PRIVATE_NOTE = 'Fertility clinic';

let directory;
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  directory = mkdtempSync(join(tmpdir(), 'emberlog-erase-'));
  phone = await launchSignedInPhone(createFakeServer(), { connection: openConnection(directory) });
});
afterEach(async () => {
  await phone.database.close();
  rmSync(directory, { recursive: true });
});

function listFilesContaining(text) {
  return readdirSync(directory).filter((name) =>
    readFileSync(join(directory, name)).includes(text),
  );
}

test.each([
  ['signing out', () => phone.manager.signOut('erase')],
  ['deleting the user', () => phone.manager.deleteUser()],
  ["another person's sign-in", () => signIn(phone, { email: OTHER_EMAIL, choice: 'erase' })],
])('the erase of %s leaves no note in any file', async (_, erase) => {
  await addNotes(phone, PRIVATE_NOTE);

  await erase();

  expect(listFilesContaining(PRIVATE_NOTE)).toEqual([]);
});

test('an erase includes a write that was in progress', async () => {
  const { id: accountId } = await addAccount(phone.database);

  await Promise.all([
    addTransaction(phone.database, { accountId }),
    phone.manager.signOut('erase'),
  ]);

  expect(await readNotes(phone)).toEqual([]);
});

test('a write to an erased account is refused', async () => {
  const { id: accountId } = await addAccount(phone.database);
  await phone.manager.signOut('erase');

  await expect(addTransaction(phone.database, { accountId })).rejects.toMatchObject({
    code: 'notFound',
  });
});
