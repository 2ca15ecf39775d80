/** The counts that have a cluster image, in ascending order. Markers are bundled images, so counts are bucketed. */
export const CLUSTER_BUCKETS = [
  ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((minCount) => ({ minCount, label: `${minCount}` })),
  ...[10, 50, 100].map((minCount) => ({ minCount, label: `${minCount}+` })),
];

export function getClusterBucket(count) {
  return CLUSTER_BUCKETS.findLast((bucket) => bucket.minCount <= count);
}
