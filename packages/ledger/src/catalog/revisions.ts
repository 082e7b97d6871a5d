import { isUndefined, omitBy, pick, sortBy } from 'es-toolkit';

interface Revised {
  revisions: { at: number; values: object }[];
}

/** Records the `trackedFields` that `edits` sets, effective from `at`. */
export function addRevision<Row extends Revised, Edits extends object>(
  record: Row,
  edits: Edits,
  trackedFields: readonly (keyof Edits)[],
  at: number,
): Row {
  const values = omitBy(pick(edits, trackedFields), isUndefined);
  if (Object.keys(values).length === 0) return record;
  const revisions = sortBy([...record.revisions, { at, values }], ['at']);
  return { ...record, revisions };
}

/** Lists every state that `record` has had from `since` on, the current one included. */
export function listStatesSince<Row extends Revised>(record: Row, since: number): Row[] {
  const states = [record];
  let state = record;
  for (const [index, { values }] of record.revisions.entries()) {
    state = { ...state, ...values };
    const supersededAt = record.revisions[index + 1]?.at;
    if (supersededAt !== undefined && supersededAt > since) states.push(state);
  }
  return states;
}
