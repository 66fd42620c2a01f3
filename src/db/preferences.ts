import { listAccounts } from './accountQueries';
import { findRecord, mergeChanges, requireRecord, saveRecord } from './records';
import type { Session, WriteSession } from './session';
import { PREFERENCES_ID, type PreferencesData } from '../domain/records';
import { ValidationError } from '../domain/validationError';

async function getStoredPreferences(session: Session): Promise<PreferencesData> {
  const stored = await findRecord(session, 'preferences', PREFERENCES_ID);
  if (!stored) throw new Error(`Preferences record ${PREFERENCES_ID} is missing`);
  return stored;
}

/** defaultAccountId is the chosen account while it is active, else the first active one. */
export async function getPreferences(session: Session): Promise<PreferencesData> {
  const { baseCurrency, defaultAccountId } = await getStoredPreferences(session);
  const activeAccounts = (await listAccounts(session)).filter(({ status }) => status === 'active');
  const account = activeAccounts.find(({ id }) => id === defaultAccountId) ?? activeAccounts[0];
  return { baseCurrency, defaultAccountId: account?.id ?? null };
}

export async function updatePreferences(
  session: WriteSession,
  changes: Partial<PreferencesData>,
): Promise<void> {
  if (changes.defaultAccountId) {
    const field = 'defaultAccountId';
    const account = await requireRecord(session, 'account', changes.defaultAccountId, field);
    if (account.status === 'archived') throw new ValidationError('archived', field);
  }
  const updated = mergeChanges(await getStoredPreferences(session), changes);
  await saveRecord(session, 'preferences', PREFERENCES_ID, updated);
}

/** Moves the default to the first active account, if archivedAccountId was the chosen one. */
export async function replaceDefaultAccount(
  session: WriteSession,
  archivedAccountId: string,
): Promise<void> {
  if ((await getStoredPreferences(session)).defaultAccountId !== archivedAccountId) return;
  await updatePreferences(session, await getPreferences(session));
}
