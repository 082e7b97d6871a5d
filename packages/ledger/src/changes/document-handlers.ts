// Every document collection has two change types, named after it: `sales` has `sale.post` and
// `sale.void`.

import { DOCUMENT_TYPES } from '../document-types/index.ts';
import type { AnyDocumentType } from '../documents/document-type.ts';
import { createPostHandler } from '../documents/post-handler.ts';
import { createVoidHandler } from '../documents/void-handler.ts';
import { DOCUMENT_COLLECTION_NAMES } from '../records/document-collections.ts';
import type { DocumentCollection } from '../records/document-collections.ts';
import type { ChangeHandler } from './handler.ts';
import type { Schema } from './value-schemas.ts';

type Subject<Name extends DocumentCollection> = Name extends `${infer Singular}s`
  ? Singular
  : never;

type PostData<Name extends DocumentCollection> =
  (typeof DOCUMENT_TYPES)[Name]['schema'] extends Schema<infer Data> ? Data : never;

type DocumentHandlers = {
  [Name in DocumentCollection as `${Subject<Name>}.post`]: ChangeHandler<PostData<Name>>;
} & Record<`${Subject<DocumentCollection>}.void`, ChangeHandler<{ id: string }>>;

function getSubject(collection: DocumentCollection) {
  return collection.slice(0, -1) as Subject<DocumentCollection>;
}

export const DOCUMENT_HANDLERS = Object.fromEntries(
  DOCUMENT_COLLECTION_NAMES.flatMap((collection) => {
    const type: AnyDocumentType = DOCUMENT_TYPES[collection];
    return [
      [`${getSubject(collection)}.post`, createPostHandler(type)],
      [getVoidChangeType(collection), createVoidHandler(type)],
    ];
  }),
) as DocumentHandlers;

export function getVoidChangeType(collection: DocumentCollection) {
  return `${getSubject(collection)}.void` as const;
}

/** Returns undefined when `changeType` neither posts nor voids a document. */
export function findDocumentCollection(changeType: string): DocumentCollection | undefined {
  return DOCUMENT_COLLECTION_NAMES.find((name) => changeType.startsWith(`${getSubject(name)}.`));
}
