import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { getClusterBucket } from '../../utils/clusterBuckets.js';
import { CLUSTER_LAYERS, createClusterIndex, getTapSelection } from '../../utils/clustering.js';
import { estimateViewport, MAX_ZOOM } from '../../utils/viewport.js';

const CENTER = { lat: 33.3, lng: 44.4 };

function createItem(id, offset = {}) {
  return { id, ...offsetCoordinate(CENTER, offset) };
}

function createRandomItems(itemCount, radiusM) {
  const random = seedrandom('clustering');
  const getOffsetM = () => (random() * 2 - 1) * radiusM;
  return Array.from({ length: itemCount }, (_, index) =>
    createItem(`item-${index}`, { eastM: getOffsetM(), northM: getOffsetM() }),
  );
}

function getMarkers(clusterIndex, zoom) {
  return clusterIndex.getMarkers(estimateViewport({ center: CENTER, zoom }));
}

describe('createClusterIndex', () => {
  it('stays within the marker limit at every zoom with 5,000 reports', () => {
    const clusterIndex = createClusterIndex(createRandomItems(5000, 1500), CLUSTER_LAYERS.reports);

    fc.assert(
      fc.property(fc.integer({ min: 100, max: MAX_ZOOM * 10 }), (zoomTenths) => {
        expect(getMarkers(clusterIndex, zoomTenths / 10).length).toBeLessThanOrEqual(
          CLUSTER_LAYERS.reports.maxMarkerCount,
        );
      }),
    );
  });

  it('puts each visible item in exactly one marker', () => {
    const items = createRandomItems(300, 300);
    const clusterIndex = createClusterIndex(items, CLUSTER_LAYERS.reports);

    fc.assert(
      fc.property(fc.integer({ min: 3, max: 16 }), (zoom) => {
        const markedItems = getMarkers(clusterIndex, zoom).flatMap(clusterIndex.getItems);

        expect(markedItems.map(({ id }) => id).sort()).toEqual(items.map(({ id }) => id).sort());
      }),
    );
  });

  it('sums the active counts of clustered heat map cells', () => {
    const cells = [
      { ...createItem('a'), activeCount: 3 },
      { ...createItem('b', { eastM: 200 }), activeCount: 9 },
    ];

    expect(getMarkers(createClusterIndex(cells, CLUSTER_LAYERS.areaCounts), 10)).toMatchObject([{ count: 12 }]);
  });

  it('splits a cluster at its expansion zoom', () => {
    const clusterIndex = createClusterIndex([createItem('a'), createItem('b', { eastM: 40 })], CLUSTER_LAYERS.reports);
    const [cluster] = getMarkers(clusterIndex, 14);

    expect(getMarkers(clusterIndex, clusterIndex.getExpansionZoom(cluster))).toHaveLength(2);
  });

  it('has no expansion zoom for items on one coordinate', () => {
    const clusterIndex = createClusterIndex([createItem('a'), createItem('b')], CLUSTER_LAYERS.reports);
    const [cluster] = getMarkers(clusterIndex, 14);

    expect(clusterIndex.getExpansionZoom(cluster)).toBeNull();
  });
});

describe('getTapSelection', () => {
  const report = createItem('report');
  const distantPoi = createItem('poi', { eastM: 30 });

  it('selects a report that has its coordinate to itself', () => {
    expect(getTapSelection([report], { reports: [report], pois: [distantPoi] })).toEqual({
      type: 'report',
      reportId: 'report',
    });
  });

  it('selects a POI that has its coordinate to itself', () => {
    expect(getTapSelection([distantPoi], { reports: [report], pois: [distantPoi] })).toEqual({
      type: 'poi',
      poi: distantPoi,
    });
  });

  it('selects nothing when the tapped report has just ended', () => {
    expect(getTapSelection([report], { reports: [], pois: [distantPoi] })).toBeNull();
  });

  it('lists a POI that the tapped report covers', () => {
    const coveredPoi = createItem('covered', { northM: 3 });

    const selection = getTapSelection([report], { reports: [report], pois: [coveredPoi, distantPoi] });

    expect(selection).toMatchObject({ type: 'list', reports: [report], pois: [coveredPoi] });
  });
});

it.each([
  [9, '9'],
  [10, '10+'],
  [49, '10+'],
  [50, '50+'],
  [5000, '100+'],
])('labels a cluster of %i as %s', (count, expectedLabel) => {
  expect(getClusterBucket(count).label).toBe(expectedLabel);
});
