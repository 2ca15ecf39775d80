/** Creates a table for the coordinates of `nodeIds`. Typed arrays hold more nodes than a `Map`'s 16.7 million. */
export function createNodeCoordinateTable(nodeIds) {
  const sortedIds = Float64Array.from(nodeIds).sort();
  const latitudes = new Float64Array(sortedIds.length).fill(NaN);
  const longitudes = new Float64Array(sortedIds.length);

  function findNodeIndex(nodeId) {
    let low = 0;
    let high = sortedIds.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (sortedIds[middle] === nodeId) return middle;
      if (sortedIds[middle] < nodeId) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  return {
    /** Stores the coordinate of `node` when it is one of `nodeIds`. */
    storeNode(node) {
      const index = findNodeIndex(node.id);
      if (index === -1) return;
      latitudes[index] = node.lat;
      longitudes[index] = node.lon;
    },

    /** Returns `null` for a node that the extract lacks. */
    getCoordinate(nodeId) {
      const index = findNodeIndex(nodeId);
      return Number.isFinite(latitudes[index]) ? { lat: latitudes[index], lng: longitudes[index] } : null;
    },
  };
}
