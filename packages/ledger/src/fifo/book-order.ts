interface Ordered {
  id: string;
  createdAt: number;
  originalId?: string;
}

/** The order of the books: `at`, `createdAt`, then id (document id, then line). */
export function compareBookOrder(
  left: Ordered & { at: number },
  right: Ordered & { at: number },
): number {
  return left.at - right.at || compareSimultaneous(left, right);
}

export function compareBatchOrder(
  left: Ordered & { receivedAt: number },
  right: Ordered & { receivedAt: number },
): number {
  return left.receivedAt - right.receivedAt || compareSimultaneous(left, right);
}

function compareSimultaneous(left: Ordered, right: Ordered): number {
  return (
    left.createdAt - right.createdAt ||
    compareIds(left.originalId ?? left.id, right.originalId ?? right.id) ||
    compareIds(left.id, right.id)
  );
}

/** Compares by code unit, because localeCompare differs between devices. */
function compareIds(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
