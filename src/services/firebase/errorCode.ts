import { FirebaseError } from 'firebase/app';

export function codeOf(error: unknown): string {
  return error instanceof FirebaseError ? error.code : 'unknown';
}
