import { eraseAllData } from '../db/eraseAllData';
import { hasUserRecords, type LedgerOwner, ledgerOwner } from '../db/ledgerOwner';
import { resetPullState } from '../db/pulledRecords';
import type { Session, WriteSession } from '../db/session';
import { markAllRecordsDirty } from '../db/syncStates';

export type UserIdentity = Pick<LedgerOwner, 'userId' | 'email'>;

/** How the data on this phone relates to a user who is signing in. */
export type Ownership =
  | 'sameUser'
  | 'empty'
  /** A guest's data, or that of the same email under an earlier user id. */
  | 'claimable'
  | 'otherUser';

export type LocalDataChoice = 'keep' | 'erase';

export async function getOwnership(session: Session, user: UserIdentity): Promise<Ownership> {
  const owner = await ledgerOwner.get(session);
  if (owner?.userId === user.userId) return 'sameUser';
  if (!(await hasUserRecords(session))) return 'empty';
  return owner === null || owner.email === user.email ? 'claimable' : 'otherUser';
}

/** Makes user the database's owner. Throws if choice would give them another person's data. */
export async function assignOwner(
  session: WriteSession,
  user: UserIdentity,
  choice: LocalDataChoice,
): Promise<void> {
  const ownership = await getOwnership(session, user);
  if (choice === 'erase' || ownership === 'empty') {
    await eraseAllData(session);
  } else if (ownership === 'otherUser') {
    throw new Error('choice "keep" is not allowed when ownership is "otherUser"');
  } else if (ownership === 'claimable') {
    await markAllRecordsDirty(session);
    await resetPullState(session);
  }
  await ledgerOwner.set(session, { userId: user.userId, email: user.email, isSignedIn: true });
}
