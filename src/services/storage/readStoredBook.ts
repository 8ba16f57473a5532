import { type Bookmark, NOTHING_READ } from '../sync/bookmark';
import { Archive, type Checkpoint, type Page } from './Archive';
import type { StorageDamage, SyncNotes } from './types';
import type { Value } from './valueFormat';
import { numbersOf, type ValueName, type Vault } from './Vault';

/** Enough to keep the disk and the cipher busy, without holding the whole book as text. */
const VALUES_PER_READ = 16;

export type ProgressListener = (fractionRead: number) => void;

export interface StoredBook {
  /** What the archive's pages hold. */
  readonly archived: readonly Value<SyncNotes>[];
  /** What is not in a page yet, oldest first. */
  readonly recent: readonly Value<SyncNotes>[];
  /** Values once set aside that can be read again. They may be older than the rest. */
  readonly recovered: readonly Value<SyncNotes>[];
  readonly bookmark: Bookmark;
  readonly journalEnd: number;
  readonly archive: Archive;
  readonly damage: StorageDamage | null;
}

/** Reads all that can be read, and writes nothing. */
export async function readStoredBook(
  vault: Vault,
  onProgress?: ProgressListener,
): Promise<StoredBook> {
  const names = await vault.names();
  const checkpointNumber = numbersOf(names, 'checkpoint').at(-1) ?? 0;
  const journalEnd = Math.max(checkpointNumber, numbersOf(names, 'journal').at(-1) ?? 0);
  const pageNumbers = numbersOf(names, 'page');
  const lastPageNumber = pageNumbers.at(-1) ?? 0;

  if (vault.hasNewKey) {
    const archive = new Archive(vault, [], lastPageNumber, { unreadable: [], underLostKey: names });
    const damage =
      names.length > 0 ? ({ cause: 'keyLost', valueCount: names.length } as const) : null;
    return {
      archived: [],
      recent: [],
      recovered: [],
      bookmark: NOTHING_READ,
      journalEnd,
      archive,
      damage,
    };
  }

  const checkpointName: ValueName = `checkpoint/${checkpointNumber}`;
  const checkpoint = await vault.read<Checkpoint>(checkpointName);
  // With no checkpoint to name them every page is read, and the later ones prevail.
  const pageNames = checkpoint?.pages ?? pageNumbers.map((number): ValueName => `page/${number}`);
  const journalNames = Array.from(
    { length: journalEnd - checkpointNumber },
    (_, index): ValueName => `journal/${checkpointNumber + index + 1}`,
  );
  const olderJournal = numbersOf(names, 'journal')
    .filter((number) => number <= checkpointNumber)
    .map((number): ValueName => `journal/${number}`);
  const { unreadable: setAside = olderJournal, underLostKey = [] } = checkpoint ?? {};

  const changes = await readChanges(
    vault,
    [...pageNames, ...journalNames, ...setAside],
    onProgress,
  );
  const changesOf = (some: readonly ValueName[]) => some.flatMap((name) => changes.get(name) ?? []);
  const isUnread = (name: ValueName) => !changes.has(name);
  const lost = [...pageNames, ...journalNames].filter(isUnread);
  if (checkpointNumber > 0 && !checkpoint) lost.push(checkpointName);
  if (lost.length > 0) await vault.checkDisk();

  const archivedNames = checkpoint ? pageNames.filter((name) => changes.has(name)) : [];
  const pages = archivedNames.map((name): Page => ({
    name,
    tables: changes.get(name)?.tables ?? [],
  }));
  const recent = changesOf(checkpoint ? journalNames : [...pageNames, ...journalNames]);
  const unreadable = [...setAside.filter(isUnread), ...lost].filter(
    (name) => name !== checkpointName && names.includes(name),
  );
  const bookmarks = [checkpoint, ...recent].flatMap((value) => value?.bookmark ?? []);

  return {
    archived: changesOf(archivedNames),
    recent,
    recovered: changesOf(setAside),
    // What was lost may be in the cloud, so all of that is read again.
    bookmark: (lost.length === 0 && bookmarks.at(-1)) || NOTHING_READ,
    journalEnd,
    archive: new Archive(vault, pages, lastPageNumber, { unreadable, underLostKey }),
    damage: lost.length > 0 ? { cause: 'valuesUnreadable', valueCount: lost.length } : null,
  };
}

async function readChanges(vault: Vault, names: ValueName[], onProgress?: ProgressListener) {
  const changes = new Map<ValueName, Value<SyncNotes>>();
  for (let start = 0; start < names.length; start += VALUES_PER_READ) {
    onProgress?.(start / names.length);
    await Promise.all(
      names.slice(start, start + VALUES_PER_READ).map(async (name) => {
        const change = await vault.read<SyncNotes>(name);
        if (change) changes.set(name, change);
      }),
    );
  }
  return changes;
}
