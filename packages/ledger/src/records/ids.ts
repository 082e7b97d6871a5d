// Derived records get deterministic ids, so that a device and the server produce the same rows.

/** The index is zero-padded so that ids sort in line order. */
export function getStockLineId(documentId: string, lineIndex: number): string {
  return `${documentId}:${String(lineIndex).padStart(3, '0')}`;
}

export function getStockMoveId(stockLineId: string, moveIndex: number): string {
  return `${stockLineId}:${moveIndex}`;
}

export function listStockMoveIds(line: { id: string; moveCount: number }): string[] {
  return Array.from({ length: line.moveCount }, (_, index) => getStockMoveId(line.id, index));
}

export function getEntryId(documentId: string, entryIndex: number): string {
  return `${documentId}:${entryIndex}`;
}
