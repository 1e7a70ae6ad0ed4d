import { deleteTemporaryFiles } from '../backup/temporaryFiles';
import type { BackupDependencies } from '../session/dependencies';
import { UserStorage } from '../session/UserStorage';
import type { AccountBridge } from '../types';

/** Holds the id of a deleted account until all of its data has left the phone. */
const PENDING_ERASURE_KEY = 'pendingErasure';

/** Removes a deleted account's data from the phone, and signs it out. */
export async function eraseAccount(
  { platform, sessions }: BackupDependencies,
  bridge: AccountBridge,
  userId: string,
): Promise<void> {
  const isSignedIn = () => sessions.findSession()?.userId === userId;
  if (isSignedIn()) sessions.requireSession().close();
  try {
    await platform.keyValueStore.setItem(PENDING_ERASURE_KEY, userId);
    await bridge.eraseUserData(userId);
    await deleteTemporaryFiles(platform.files);
    await new UserStorage(platform.keyValueStore, userId).removeAllValues();
  } finally {
    if (isSignedIn()) await sessions.endSession();
  }
  await platform.keyValueStore.removeItem(PENDING_ERASURE_KEY);
}

/** Finishes an erasure that the death of the process interrupted. */
export async function resumeErasure(
  dependencies: BackupDependencies,
  bridge: AccountBridge,
): Promise<void> {
  const userId = await dependencies.platform.keyValueStore.getItem(PENDING_ERASURE_KEY);
  if (userId !== null) await eraseAccount(dependencies, bridge, userId);
}
