import type { Requirement } from '../permissions.ts';
import { CATALOG_HANDLERS } from './catalog-handlers.ts';
import { DOCUMENT_HANDLERS } from './document-handlers.ts';
import type { ChangeHandler } from './handler.ts';
import { acceptHeldChangeHandler, dismissHeldChangeHandler } from './held-changes.ts';

const HANDLERS = {
  ...CATALOG_HANDLERS,
  ...DOCUMENT_HANDLERS,
  'heldChange.accept': acceptHeldChangeHandler,
  'heldChange.dismiss': dismissHeldChangeHandler,

  ...DOCUMENT_HANDLERS,
};

export type ChangeType = keyof typeof HANDLERS;

export const CHANGE_TYPES = Object.keys(HANDLERS) as ChangeType[];

export type ChangeData<Type extends ChangeType> =
  (typeof HANDLERS)[Type] extends ChangeHandler<infer Data> ? Data : never;

/** What a screen builds. The replica adds `id` and `createdAt`. */
export type ChangeInput = {
  [Type in ChangeType]: { type: Type; data: ChangeData<Type> };
}[ChangeType];

export type Change = ChangeInput & { id: string; createdAt: number };

export function isChangeType(type: string): type is ChangeType {
  return Object.hasOwn(HANDLERS, type);
}

export function getHandler(type: ChangeType): ChangeHandler<object> {
  return HANDLERS[type];
}

/** Returns the least that a member needs to make a change of `type`. */
export function getRequirement(type: ChangeType): Requirement {
  return HANDLERS[type].requirement;
}
