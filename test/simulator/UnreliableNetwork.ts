import { CloudError } from '../../src/services/sync/cloud';

/** Firestore's limit on a transaction, and so on how late a commit can show. */
const MAX_DELAY_MS = 270_000;

/** Carries requests to a cloud: mostly at once, but also late, never, or with no answer. */
export class UnreliableNetwork {
  isCalm = true;
  private delayed = [];

  constructor(
    private readonly cloud,
    private readonly random,
  ) {}

  deliver = async (_name, serve) => {
    const fate =
      this.isCalm || this.random.chance(0.75)
        ? 'prompt'
        : this.random.pick(['dropped', 'unanswered', 'slow', 'slow', 'landsLate']);
    if (fate === 'prompt') return serve();
    if (fate === 'slow') return this.later(serve);
    if (fate === 'unanswered') serve();
    if (fate === 'landsLate') this.later(serve).catch(() => undefined);
    throw new CloudError('unreachable', fate);
  };

  /** Moves the server's clock on, and serves the requests whose time has come. */
  pass(ms) {
    this.cloud.nowMs += ms;
    const arrived = this.delayed.filter(({ atMs }) => atMs <= this.cloud.nowMs);
    this.delayed = this.delayed.filter((request) => !arrived.includes(request));
    arrived.forEach(({ arrive }) => arrive());
  }

  calmDown() {
    this.isCalm = true;
    this.pass(MAX_DELAY_MS);
  }

  private later(serve) {
    return new Promise((resolve) => {
      const arrive = () => resolve((async () => serve())());
      this.delayed.push({ atMs: this.cloud.nowMs + this.random.between(1, MAX_DELAY_MS), arrive });
    });
  }
}
