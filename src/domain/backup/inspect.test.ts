import fc from 'fast-check';

import { BackupError } from './format';
import { inspectBackup } from './inspect';
import { createBackupWriter } from './writer';
import { inspectBackupText } from '../../../tests/support/backup';
import { buildAccount, buildTransaction } from '../../../tests/support/factories';
import { toSyncRecord } from '../../db/records';

const ACCOUNT = buildAccount();
const TRANSACTION = buildTransaction({ accountId: ACCOUNT.id });

function buildBackupText({ account = ACCOUNT, transaction = TRANSACTION } = {}) {
  let text = '';
  const writer = createBackupWriter((chunk) => (text += chunk), '2026-06-10T12:00:00.000Z');
  writer.writeSection({ recordType: 'account', records: [toSyncRecord('account', account)] });
  writer.writeSection({
    recordType: 'transaction',
    records: [toSyncRecord('transaction', transaction)],
  });
  writer.writeChecksum();
  return text;
}

const TEXT = buildBackupText();

test('reports the date and the contents', async () => {
  expect(await inspectBackupText(TEXT)).toMatchObject({
    date: '2026-06-10',
    accountCount: 1,
    transactionCount: 1,
  });
});

test('does not count the transactions of a deleted account', async () => {
  const text = buildBackupText({ account: { ...ACCOUNT, deletedAt: ACCOUNT.updatedAt } });

  expect(await inspectBackupText(text)).toMatchObject({ accountCount: 0, transactionCount: 0 });
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a CSV file', 'Date,Amount\n2026-01-01,5\n', 'notBackup'],
  ['other JSON', '{"format":"other","version":1}\n', 'notBackup'],
  ['a later version', TEXT.replace('"version":1', '"version":2'), 'newerVersion'],
  ['an edited amount', TEXT.replace(',1500,', ',1501,'), 'damaged'],
  ['a missing checksum line', TEXT.replace(/{"crc32".*\n/, ''), 'damaged'],
  ['a missing section', TEXT.replace(/{"recordType":"account".*\n/, ''), 'damaged'],
  ['text after the checksum', TEXT + TEXT, 'damaged'],
  [
    'an invalid record under a valid checksum',
    buildBackupText({ transaction: { ...TRANSACTION, amount: -1 } }),
    'damaged',
  ],
])('refuses %s', async (_, text, code) => {
  await expect(inspectBackupText(text)).rejects.toMatchObject({ code });
});

test('refuses a file truncated at any length', async () => {
  const property = fc.asyncProperty(fc.nat(TEXT.length - 1), async (length) => {
    await expect(inspectBackupText(TEXT.slice(0, length))).rejects.toThrow(BackupError);
  });
  await fc.assert(property, { seed: 1 });
});

test('refuses a file with any bit flipped', async () => {
  const property = fc.asyncProperty(fc.nat(TEXT.length - 1), fc.nat(7), async (index, bitIndex) => {
    const bytes = new TextEncoder().encode(TEXT);
    bytes[index] ^= 1 << bitIndex;

    await expect(inspectBackup(bytes)).rejects.toThrow(BackupError);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
