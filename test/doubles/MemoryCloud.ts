import { RECORD_TYPES } from '../../src/domain/records/schema';
import { mergeRecords } from '../../src/domain/records/stamps';
import { compareText } from '../../src/domain/text';
import { CloudError } from '../../src/services/sync/cloud';

const byPosition = (a, b) => a.updatedAtMicros - b.updatedAtMicros || compareText(a.id, b.id);

/** One account's documents, with the one rule that sync leans on: no write drops an edit stamp. */
export class MemoryCloud {
  nowMs = 1_000_000;
  documents = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()]));
  pulse = { counters: {}, atMs: 0 };
  /** Counted as Firestore bills them. */
  usage = { reads: 0, writes: 0 };
  refuses = (_record) => false;
  isInvalid = (_id) => false;

  records() {
    return RECORD_TYPES.flatMap((type) =>
      [...this.documents[type].values()].map(({ record }) => record),
    );
  }

  /** A phone's connection. `deliver` carries each request to the server, and its answer back. */
  connect(deliver = async (_name, serve) => serve()) {
    return {
      readPulse: () => deliver('readPulse', () => this.read(1, this.pulse)),
      touchPulse: () => deliver('touchPulse', () => this.commit([], this.nowMs)),
      readPage: (request) => deliver('readPage', () => this.page(request)),
      readRecord: (type, id) =>
        deliver('readRecord', () =>
          this.read(
            1,
            this.isInvalid(id) ? 'invalid' : (this.documents[type].get(id)?.record ?? 'missing'),
          ),
        ),

      writeBatch: (records) => {
        // A timestamp is its request's time, however late the commit shows.
        const atMs = this.nowMs;
        return deliver('writeBatch', () => this.commit(records, atMs));
      },

      mergeRecord: async (ours) => {
        const current = () => this.documents[ours.type].get(ours.id);
        const seen = await deliver('mergeRead', () => this.read(1, current()));
        const merged = seen ? mergeRecords(seen.record, ours) : ours;
        if (merged === seen?.record) return { merged, wrote: false };
        const atMs = this.nowMs;
        await deliver('mergeWrite', () => {
          if (current() !== seen) throw new CloudError('contended', 'failed-precondition');
          this.commit([merged], atMs);
        });
        return { merged, wrote: true };
      },
    };
  }

  private read(count, answer) {
    this.usage.reads += Math.max(1, count);
    return answer;
  }

  private commit(records, atMs) {
    const dropsStamp = ({ type, id, stamps }) =>
      Object.keys(this.documents[type].get(id)?.record.stamps ?? {}).some((key) => !stamps[key]);
    if (records.some((record) => this.refuses(record) || dropsStamp(record)))
      throw new CloudError('denied', 'permission-denied');

    const counters = { ...this.pulse.counters };
    for (const type of new Set(records.map((record) => record.type)))
      counters[type] = (counters[type] ?? 0) + 1;
    for (const record of records)
      this.documents[record.type].set(record.id, {
        record,
        id: record.id,
        updatedAtMicros: atMs * 1000,
      });
    this.pulse = { counters, atMs };
    this.usage.writes += records.length + 1;
  }

  private page({ type, sinceMs, after, limit }) {
    const found = [...this.documents[type].values()]
      .filter((document) =>
        after ? byPosition(document, after) > 0 : document.updatedAtMicros >= sinceMs * 1000,
      )
      .sort(byPosition)
      .slice(0, limit);
    const last = found.at(-1);
    return this.read(found.length, {
      records: found.filter(({ id }) => !this.isInvalid(id)).map(({ record }) => record),
      invalidIds: found.map(({ id }) => id).filter(this.isInvalid),
      last: last ? { id: last.id, updatedAtMicros: last.updatedAtMicros } : null,
    });
  }
}
