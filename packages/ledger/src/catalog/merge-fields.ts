interface Editable {
  fieldTimes: Record<string, number>;
}

/**
 * Applies each field of `edits` unless a later change has set it, so that concurrent edits converge
 * in any arrival order. `null` clears a field.
 */
export function mergeFields<Row extends Editable>(
  record: Row,
  edits: { [Name in keyof Row]?: Row[Name] | null },
  createdAt: number,
): Row {
  const merged = { ...record, fieldTimes: { ...record.fieldTimes } };
  for (const [name, value] of Object.entries(edits)) {
    if (value === undefined || createdAt < (record.fieldTimes[name] ?? 0)) continue;
    Object.assign(merged, { [name]: value ?? undefined });
    merged.fieldTimes[name] = createdAt;
  }
  return merged;
}
