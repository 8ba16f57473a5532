import { randomUUID } from 'node:crypto';
import { decide } from '../../src/domain/commands/command';
import { dayOf } from '../../src/domain/time/days';
import { BookStore } from '../../src/services/storage/BookStore';
import { SyncEngine } from '../../src/services/sync/SyncEngine';
import { MemoryStorage } from './MemoryStorage';

/** The app's real store and sync engine on a disk in memory, with a clock of its own. */
export class Phone {
  storage = new MemoryStorage();
  nowMs = new Date(2026, 6, 15, 10).getTime();
  deviceId = 'A';
  uid = 'account';
  newId = randomUUID;
  cloud;
  store: BookStore;
  private engine: SyncEngine;

  static async start(settings = {}) {
    const phone = Object.assign(new Phone(), settings);
    await phone.launch();
    return phone;
  }

  get book() {
    return this.store.book;
  }

  get today() {
    return dayOf(this.nowMs);
  }

  get pendingIds() {
    return this.store.pendingMarks().map(({ id }) => id);
  }

  /** Drops memory, with whatever was under way, and opens the disk again. */
  async launch() {
    this.store = await BookStore.open(this.storage.launch(), this.uid);
    this.engine = new SyncEngine(this.store, this.cloud, () => this.nowMs);
  }

  attempt(command) {
    return this.store.save((book) => decide(command, book, this));
  }

  /** Saves a command that must not be refused, and gives its record's id. */
  async run(command) {
    const decision = await this.attempt(command);
    if (decision.refusal) throw new Error(`Refused: ${decision.refusal.reason}`);
    return decision.id;
  }

  sync({ retryFailed = false } = {}) {
    return this.engine.sync({ queue: this.store.pendingMarks(), retryFailed });
  }
}
