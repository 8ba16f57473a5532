import type { Book } from '../book/Book';
import type { FieldProblem } from '../records/fields';
import type { BookRecord, Collection } from '../records/schema';
import type { Editor } from '../records/stamps';
import type { Day } from '../time/days';
import { Draft, Refused } from './Draft';

export type RefusalReason =
  | FieldProblem
  | 'gone'
  | 'dateInFuture'
  | 'collectionBeforeDue'
  | 'dueAfterCollection'
  | 'duePaid'
  | 'fundEmpty'
  | 'dueInUse'
  | 'duePartiesFixed'
  | 'collectionDueFixed'
  | 'creditFixed'
  | 'shopMarketFixed'
  | 'shopInUse'
  | 'srInUse'
  | 'teamInUse'
  | 'marketInUse'
  | 'marketHasOpenDues'
  | 'marketArchived'
  | 'sameMarket'
  | 'nothingChosen'
  | 'nothingToAccept';

export interface Refusal {
  readonly reason: RefusalReason;
  /** The form field that the message belongs beside. */
  readonly field?: string;
  /** The date that the message names. */
  readonly day?: Day;
}

/** Something that a person must confirm before the change is saved. */
export interface Caution {
  readonly kind:
    | `${Collection['source']}Pays${'More' | 'Less'}`
    | 'cashStays'
    | 'largeExcess'
    | 'duplicateAllocation'
    | 'duplicateName'
    | 'cashBelowZero'
    | 'cashElsewhere'
    | 'marketHoldsCash';
  /** The rest is what its message names. */
  readonly amount?: number;
  readonly date?: Day;
  readonly partyId?: string;
  readonly srId?: string;
}

/** One action. It reads the book and writes only to the draft; it returns its main record's id. */
export type Command = (draft: Draft) => string;

export interface CommandContext extends Editor {
  newId(): string;
}

export type Decision =
  | {
      readonly refusal: null;
      readonly id: string;
      readonly records: readonly BookRecord[];
      readonly cautions: readonly Caution[];
    }
  | { readonly refusal: Refusal; readonly records: readonly [] };

/** What a command would change, or why it may not. The book is left as it was. */
export function decide(command: Command, book: Book, context: CommandContext): Decision {
  const draft = new Draft(book, context);
  try {
    const id = command(draft);
    return { refusal: null, id, records: draft.records(), cautions: draft.cautions };
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal, records: [] };
    throw error;
  }
}
