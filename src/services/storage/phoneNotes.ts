import type { PeriodUnit } from '../../domain/time/periods';
import type { Day } from '../../domain/time/days';
import type { Account } from '../firebase/types';
import type { Disk } from './types';

export interface Preferences {
  /** Null follows the phone's. */
  readonly language: 'en' | 'bn' | null;
  /** Null for all markets. */
  readonly marketId: string | null;
  readonly periodUnit: PeriodUnit;
  /** Null follows today. */
  readonly periodDay: Day | null;
}

/** What must be known before a book's key is. None of it is a name or an amount. */
interface PhoneNotes {
  readonly account: Account | null;
  readonly deviceId: string;
  readonly preferences: Preferences;
}

export async function readNote<Name extends keyof PhoneNotes>(disk: Disk, name: Name) {
  return JSON.parse((await disk.getItem(`rokor/${name}`)) ?? 'null') as PhoneNotes[Name] | null;
}

export function writeNote<Name extends keyof PhoneNotes>(
  disk: Disk,
  name: Name,
  note: PhoneNotes[Name],
) {
  return disk.setItem(`rokor/${name}`, JSON.stringify(note));
}
