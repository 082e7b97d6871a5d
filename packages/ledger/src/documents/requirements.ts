import type { Requirement } from '../permissions.ts';
import type { Visible } from '../records/collections.ts';
import type { DocumentCollection } from '../records/document-collections.ts';
import type { AnyDocumentType } from './document-type.ts';

export function listVoidRequirements(
  type: AnyDocumentType,
  document: Visible<DocumentCollection>,
): Requirement[] {
  return [
    type.voidRequirement ?? type.requirement,
    type.getExtraVoidRequirement?.(document) ?? 'member',
  ];
}

export function listCorrectionRequirements(
  type: AnyDocumentType,
  document: Visible<DocumentCollection>,
): Requirement[] {
  return [
    type.requirement,
    ...listVoidRequirements(type, document),
    type.getExtraCorrectionRequirement?.(document) ?? 'member',
  ];
}
