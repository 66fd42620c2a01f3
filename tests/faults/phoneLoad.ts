import { setTimeout as sleep } from 'node:timers/promises';

import { createSeededRandom } from '../../dev/seededRandom';
import { createTransaction, deleteTransaction, updateTransaction } from '../../src/db/transactions';
import { addAccount } from '../support/factories';
import { launchPhone, readSyncRecords } from '../support/syncPhone';
import { TEST_TODAY } from '../support/testDatabase';

const TRANSACTIONS_PER_WRITE = 5;
/** Straddles the sync engine's debounce, so that some writes are pushed alone and some together. */
const MAX_WRITE_INTERVAL_MS = 600;

/** Launches the app's database and sync code, with its real API client, signed in as email. */
export async function launchServerPhone(server, email) {
  const api = { ...server.api, subscribeToReconnect() {} };
  const phone = await launchPhone(null, { api });
  await api.requestCode(email, 'en');
  const grant = await api.verifyCode(email, await server.readCode(email));
  await phone.manager.signIn({ ...grant, email }, 'keep');
  return phone;
}

/**
 * Adds, edits and deletes transactions until signal is aborted. Returns the note that each surviving
 * one must have, by id, and the number of records written.
 */
export async function writeUntilAborted({ database }, seed, signal) {
  const getRandomInteger = createSeededRandom(seed);
  const { id: accountId } = await addAccount(database);
  const input = { type: 'expense', amount: 1500, date: TEST_TODAY, accountId, note: 'Added' };
  const noteById = new Map();
  const pickId = () => [...noteById.keys()][getRandomInteger(noteById.size)];
  let writeCount = 0;

  while (!signal.aborted) {
    await database.write(async (session) => {
      for (let index = 0; index < TRANSACTIONS_PER_WRITE; index++) {
        const { id, note } = await createTransaction(session, input);
        noteById.set(id, note);
      }
      const edited = await updateTransaction(session, pickId(), { note: `Edit ${writeCount}` });
      noteById.set(edited.id, edited.note);
      const deletedId = pickId();
      await deleteTransaction(session, deletedId);
      noteById.delete(deletedId);
    });
    writeCount += TRANSACTIONS_PER_WRITE + 2;
    await sleep(getRandomInteger(MAX_WRITE_INTERVAL_MS));
  }
  return { noteById, writeCount };
}

export async function readNoteById(phone) {
  const records = await readSyncRecords(phone, ['transaction']);
  const undeletedRecords = records.filter(({ deletedAt }) => deletedAt === null);
  return Object.fromEntries(undeletedRecords.map(({ id, data }) => [id, data.note]));
}

export function countStatuses(phones, ...phases) {
  return phones.flatMap(({ statuses }) => statuses).filter(({ phase }) => phases.includes(phase))
    .length;
}
