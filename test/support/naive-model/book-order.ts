/** Each line of an adjustment is an event of its own, because a count's lines differ in time. */
function splitAdjustment(document) {
  if (document.type !== 'adjustment.post') return document;
  return document.lines.map((line, index) => {
    const isEarlier = document.kind === 'count' && line.countedAt < document.time;
    return { ...document, line, index, time: isEarlier ? line.countedAt : document.time };
  });
}

/** Returns the documents that are not void or replaced, in book order. */
export function listPostedDocuments(changes) {
  const posts = new Map(
    changes.filter(({ type }) => type.endsWith('.post')).map((post) => [post.data.id, post]),
  );
  const removedIds = new Set(
    changes.map(({ type, data }) => (type.endsWith('.void') ? data.id : data.replaces)),
  );

  function getTime({ data, createdAt }) {
    let time = createdAt;
    if (data.at !== undefined) time = Math.min(data.at, createdAt);
    else if (data.replaces) time = getTime(posts.get(data.replaces));
    const source = data.lines && posts.get(data.saleId ?? data.purchaseId);
    return source ? Math.max(time, getTime(source) + 1) : time;
  }
  const getOriginal = (post) =>
    post.data.replaces ? getOriginal(posts.get(post.data.replaces)) : post;
  const getLotKey = (documentId, line) =>
    `${posts.has(documentId) ? getOriginal(posts.get(documentId)).data.id : documentId}/${Number(line)}`;

  const documents = [...posts.values()]
    .filter(({ data }) => !removedIds.has(data.id))
    .map((post) => ({
      ...post.data,
      type: post.type,
      time: getTime(post),
      original: getOriginal(post),
    }))
    .flatMap(splitAdjustment)
    .sort(
      (a, b) =>
        a.time - b.time ||
        a.original.createdAt - b.original.createdAt ||
        (a.original.data.id < b.original.data.id ? -1 : 1),
    );
  return { documents, getLotKey };
}
