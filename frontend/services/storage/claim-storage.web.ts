import { storageState } from './storage-state';

const LOCK_NAME = 'prumo-database';

/** After a reload, the old page lets go of the lock a moment after the new one starts. */
const HANDOVER_MS = 1000;

/** A slow device also takes long to get the lock, so the time alone does not show another tab. */
async function noticeOtherTab() {
  const { pending = [] } = await navigator.locks.query();
  if (pending.some(({ name }) => name === LOCK_NAME)) storageState.setState('in_other_tab');
}

/**
 * Only one tab can open the database file, and a failed try spoils that tab until it reloads. So a
 * tab first takes a lock that it keeps for life, and the next in line takes over when it closes.
 */
function takeLock() {
  const notice = setTimeout(() => void noticeOtherTab(), HANDOVER_MS);
  return new Promise<void>((claimed, failed) => {
    navigator.locks
      .request(LOCK_NAME, () => {
        // Asks the browser not to clear our data when the disk runs low.
        void navigator.storage.persist();
        claimed();
        return new Promise<never>(() => undefined);
      })
      .catch(failed);
  }).finally(() => clearTimeout(notice));
}

const POOL = { folder: 'expo-sqlite', files: 6 };

/**
 * SQLite keeps a database and its journals in a pool of files, which it makes one by one, and only
 * if it finds none. A page closed halfway leaves too few ever to save a punch. It adopts empty ones.
 */
async function completeFilePool() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(POOL.folder, { create: true });
  const names: string[] = [];
  for await (const name of folder.keys()) names.push(name);
  if (names.length === 0) return;
  for (let count = names.length; count < POOL.files; count++)
    await folder.getFileHandle(`spare-${count}`, { create: true });
}

export async function claimStorage(): Promise<void> {
  await takeLock();
  await completeFilePool();
}
