import { type DocumentData, serverTimestamp, Timestamp } from 'firebase/firestore/lite';
import * as z from 'zod/mini';
import { recordId } from '../../domain/records/fields';
import {
  type BookRecord,
  DEFAULT_SETTINGS,
  fieldsOf,
  NO_STAMPS,
  RECORD_TYPES,
  type RecordType,
} from '../../domain/records/schema';
import { stampKeysOf } from '../../domain/records/stamps';

export function collectionNameOf(type: RecordType): string {
  return type === 'settings' ? type : `${type}s`;
}

export function toDocument({ type: _type, ...fields }: BookRecord, uid: string): DocumentData {
  return {
    ...fields,
    accountId: uid,
    createdAt: Timestamp.fromMillis(fields.createdAt),
    updatedAt: serverTimestamp(),
    syncState: 'synced',
  };
}

const editStamp = z.optional(z.tuple([z.int(), z.int(), z.string()]));

function documentSchemaOf(type: RecordType) {
  return z.object({
    id: type === 'settings' ? z.literal(DEFAULT_SETTINGS.id) : recordId,
    createdAt: z.instanceof(Timestamp),
    entryStamp: z.int(),
    deleted: z.boolean(),
    stamps: z.object(Object.fromEntries(stampKeysOf(type).map((key) => [key, editStamp]))),
    ...Object.fromEntries(fieldsOf(type).map(([name, { stored }]) => [name, stored])),
  });
}

const DOCUMENT_SCHEMAS = new Map(RECORD_TYPES.map((type) => [type, documentSchemaOf(type)]));

/** Null if the document fails validation. Fields that this release does not know are ignored. */
export function fromDocument(type: RecordType, id: string, data: unknown): BookRecord | null {
  const fields = DOCUMENT_SCHEMAS.get(type)?.safeParse(data).data;
  if (fields?.id !== id) return null;
  const stamps = Object.keys(fields.stamps).length > 0 ? fields.stamps : NO_STAMPS;
  return {
    type,
    ...fields,
    createdAt: Math.round(fields.createdAt.toMillis()),
    stamps,
  } as BookRecord;
}
