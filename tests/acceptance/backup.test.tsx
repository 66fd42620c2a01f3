import { MAX_BACKUP_BYTE_COUNT } from '../../src/constants/limits';
import { addAccount, addTransaction, readBalance } from '../support/factories';
import { createPhone, pressControl, renderApp, screen } from '../support/renderApp';

async function createPhoneWithEntry(date = '2026-06-01') {
  const phone = await createPhone();
  const { id: accountId } = await addAccount(phone.database);
  await addTransaction(phone.database, { accountId, date });
  return { ...phone, accountId };
}

async function createBackup(phone) {
  await pressControl('Create backup');
  await screen.findByText('June 15, 2026');
  return phone.services.files.sharedFiles[0];
}

/** Backs up one entry of 15, adds another, and picks the backup after editText has changed it. */
async function pickOlderBackup(editText = (text) => text) {
  const phone = await createPhoneWithEntry();
  await renderApp(phone, '/backup');
  const { name, text } = await createBackup(phone);
  await addTransaction(phone.database, { accountId: phone.accountId });
  phone.services.files.setPickedFile(name, editText(text));
  await pressControl('Choose a backup file');
  return phone;
}

test('a confirmed restore returns the ledger to the backup', async () => {
  const phone = await pickOlderBackup();

  await pressControl('Restore this backup');
  await pressControl('Replace my data');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(await readBalance(phone.database, phone.accountId)).toBe(-1500);
});

test('declining the confirmation changes nothing', async () => {
  const phone = await pickOlderBackup();

  await pressControl('Restore this backup');
  await pressControl('Cancel');

  expect(await readBalance(phone.database, phone.accountId)).toBe(-3000);
});

test('a truncated file is refused with the reason', async () => {
  await pickOlderBackup((text) => text.slice(0, -30));

  expect(await screen.findByText(/incomplete or was edited/)).toBeOnTheScreen();
});

test('an oversized file is refused unread', async () => {
  const phone = await createPhone();
  const file = { name: 'video.mp4', byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes: jest.fn() };
  phone.services.files.pickFile = async () => file;
  await renderApp(phone, '/backup');

  await pressControl('Choose a backup file');

  expect(await screen.findByText(/at most 150 MB/)).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a backup that fails to save is reported and not recorded', async () => {
  const phone = await createPhone();
  phone.services.files.shareFile = () => Promise.reject(new Error('ENOSPC'));
  await renderApp(phone, '/backup');

  await pressControl('Create backup');

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

test("a backup clears the guest's reminder", async () => {
  const phone = await createPhoneWithEntry('2026-04-01');
  await renderApp(phone);

  await pressControl(/^Back up your entries/);
  await createBackup(phone);
  await pressControl('Back');

  expect(screen.queryByText('Back up your entries')).toBeNull();
});

test('the reminder can be dismissed', async () => {
  await renderApp(await createPhoneWithEntry('2026-04-01'));

  await pressControl('Remind me next month');

  expect(screen.queryByText('Back up your entries')).toBeNull();
});
