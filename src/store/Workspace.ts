import type { Book } from '../domain/book/Book';
import type { BookStore } from '../services/storage/BookStore';
import type { SyncScheduler } from '../services/sync/SyncScheduler';
import type { Services } from '../services/types';

/** What lives for as long as one account's book is open. */
export interface OpenBook {
  readonly store: BookStore;
  readonly scheduler: SyncScheduler;
  readonly deviceId: string;
  /** The store's book under a new identity after each change, so that React's memos follow it. */
  view: Book;
  close(): Promise<void>;
}

/** All that Redux must not hold: the services, and a book too large for Immer to copy. */
export class Workspace {
  current: OpenBook | null = null;

  constructor(readonly services: Services) {}

  get open(): OpenBook {
    if (!this.current) throw new Error('No book is open');
    return this.current;
  }
}
