import { type Caution, type Command, decide, type Refusal } from '../domain/commands/command';
import { recordSaved } from './bookSlice';
import type { AppThunk } from './createAppStore';

export type CommandOutcome =
  | { readonly status: 'saved'; readonly id: string }
  | { readonly status: 'refused'; readonly refusal: Refusal }
  | { readonly status: 'unconfirmed'; readonly cautions: readonly Caution[] };

/**
 * Saves a command, unless it raises cautions other than those already confirmed: a pull may have
 * changed the book while the person read them. With null it only previews.
 * Rejects if the write fails.
 */
export const runCommand =
  (command: Command, confirmed: readonly Caution[] | null): AppThunk<Promise<CommandOutcome>> =>
  async (dispatch, getState, { open: { store, scheduler, deviceId }, services: { device } }) => {
    const { outcome } = await store.save((book) => {
      const decision = decide(command, book, {
        nowMs: device.nowMs(),
        newId: device.newId,
        deviceId,
      });
      if (decision.refusal)
        return { records: [], outcome: { status: 'refused', refusal: decision.refusal } as const };
      const { id, records, cautions } = decision;
      return JSON.stringify(cautions) === JSON.stringify(confirmed)
        ? { records, outcome: { status: 'saved', id } as const }
        : { records: [], outcome: { status: 'unconfirmed', cautions } as const };
    });

    if (outcome.status === 'saved') {
      dispatch(recordSaved(outcome.id));
      if (getState().sync.lastResult !== 'signedOut') void scheduler.request();
    }
    return outcome;
  };
