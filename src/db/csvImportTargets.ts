import { defineMetadataEntry } from './metadata';
import type { Session, WriteSession } from './session';
import type { AccountAssignment } from '../domain/csv/plan/types';

type AccountIdByKey = Record<string, string>;

/** By header row, so that a bank's next file goes where its last one went. */
const targetsEntry = defineMetadataEntry<Record<string, AccountIdByKey>>('importTargets');

export async function getPreviousAccountIds(
  session: Session,
  header: readonly string[],
): Promise<AccountIdByKey> {
  return (await targetsEntry.get(session))?.[JSON.stringify(header)] ?? {};
}

export async function savePreviousAccountIds(
  session: WriteSession,
  header: readonly string[],
  assignments: readonly AccountAssignment[],
): Promise<void> {
  const accountIds = Object.fromEntries(assignments.map(({ key, account }) => [key, account.id]));
  await targetsEntry.set(session, {
    ...(await targetsEntry.get(session)),
    [JSON.stringify(header)]: accountIds,
  });
}
