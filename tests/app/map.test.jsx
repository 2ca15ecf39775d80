import { screen, waitFor } from '@testing-library/react-native';
import { locationMock } from 'expo-location';
import { disableNetwork } from 'firebase/firestore';
import ngeohash from 'ngeohash';
import { markerRenderSpy } from 'react-native-maps';
import { MARKER_IMAGES } from '../../assets/markers/index.js';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { HAZARD_CATEGORIES, POI_CATEGORIES } from '../../functions/src/domain/categories.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { REPORTS_STORAGE_KEY, VIEWPORT_STORAGE_KEY } from '../../services/mapStore.js';
import * as reportQueries from '../../services/reportQueries.js';
import { readJson, writeJson } from '../../services/storage.js';
import * as clustering from '../../utils/clustering.js';
import { estimateViewport, MAX_ZOOM } from '../../utils/viewport.js';
import { backend } from '../support/backend.js';
import { getMapCamera, getMarkerLabels, getReportMarkerLabels, panMap } from '../support/map.js';
import { pressControl, renderApp, restartApp, setOnline, setPosition } from '../support/renderApp.jsx';
import { createTestReport, createTestReports } from '../support/reports.js';

/** Outside every region, so the map has no POI markers there. */
const COUNTRYSIDE = { lat: 34, lng: 42 };

afterEach(() => jest.restoreAllMocks());

function getTownCoordinate(offset) {
  return offsetCoordinate(SAMPLE_TOWN_CENTER, offset);
}

/** Stores `reportCount` reports on a square grid around the town centre, as an earlier session does. */
function storeCachedReports({ reportCount, spacingM }) {
  const columnCount = Math.ceil(Math.sqrt(reportCount));
  const getOffsetM = (gridIndex) => (gridIndex - columnCount / 2) * spacingM;
  const reports = Array.from({ length: reportCount }, (_, index) => {
    const { lat, lng } = getTownCoordinate({
      eastM: getOffsetM(index % columnCount),
      northM: getOffsetM(Math.floor(index / columnCount)),
    });
    return { id: `report-${index}`, category: 'pothole_crack', lat, lng, geohash: ngeohash.encode(lat, lng) };
  });
  return writeJson(REPORTS_STORAGE_KEY, reports);
}

function waitForCamera(expectedFields) {
  return waitFor(() => expect(getMapCamera()).toMatchObject(expectedFields));
}

describe('pins', () => {
  it('has a generated image for every hazard and POI category', () => {
    expect(Object.keys(MARKER_IMAGES.hazard)).toEqual(HAZARD_CATEGORIES);
    expect(Object.keys(MARKER_IMAGES.poi)).toEqual([...POI_CATEGORIES, 'partner']);
  });

  it('adds a report that is filed while the map is open', async () => {
    await createTestReport();
    await renderApp();
    await screen.findByLabelText('Report: Pothole');

    await createTestReport({ category: 'accident', ...getTownCoordinate({ eastM: 300 }) });

    expect(await screen.findByLabelText('Report: Accident')).toBeOnTheScreen();
  });

  it('leaves out an expired report that the server has not resolved yet', async () => {
    const sevenHoursAgoMs = Date.now() - 7 * 3_600_000;
    await createTestReports([
      {},
      { category: 'accident', createdAtMs: sevenHoursAgoMs, ...getTownCoordinate({ eastM: 300 }) },
    ]);

    await renderApp();

    await waitFor(() => expect(getReportMarkerLabels()).toEqual(['Report: Pothole']));
  });

  it('splits a cluster on a tap', async () => {
    await createTestReports([{}, getTownCoordinate({ eastM: 60 })]);
    await renderApp();

    await pressControl('2 reports');

    await waitFor(() => expect(getReportMarkerLabels()).toEqual(['Report: Pothole', 'Report: Pothole']));
  });

  it('lists 3 reports and a POI that share a coordinate at maximum zoom', async () => {
    const tyreShop = { lat: 35.89995, lng: 43.802 };
    await createTestReports(
      ['pothole_crack', 'accident', 'construction'].map((category) => ({ category, ...tyreShop })),
    );
    await renderApp({ position: null });
    panMap(tyreShop, MAX_ZOOM);
    await screen.findByLabelText('Karwan Tyres');

    await pressControl('3 reports');

    expect(await screen.findAllByText(/^(Pothole|Accident|Roadworks|Karwan Tyres)$/)).toHaveLength(4);
  });

  it('mounts at most 150 markers for 5,000 reports', async () => {
    await storeCachedReports({ reportCount: 5000, spacingM: 45 });
    await setOnline(false);

    await renderApp();
    await waitFor(() => expect(getReportMarkerLabels().length).toBeGreaterThan(10));

    expect(getMarkerLabels().length).toBeLessThanOrEqual(150);
  });

  it('does not index the reports again when the view moves within them', async () => {
    await createTestReports([{}, getTownCoordinate({ eastM: 60 })]);
    await renderApp();
    await screen.findByLabelText('2 reports');
    const createIndexSpy = jest.spyOn(clustering, 'createClusterIndex');

    panMap(SAMPLE_TOWN_CENTER, 17);
    await screen.findAllByLabelText('Report: Pothole');

    expect(createIndexSpy).not.toHaveBeenCalledWith(expect.anything(), clustering.CLUSTER_LAYERS.reports);
  });

  it('renders only the position marker on a position update', async () => {
    await createTestReport(COUNTRYSIDE);
    await renderApp({ position: COUNTRYSIDE });
    await screen.findByLabelText('Report: Pothole');
    await screen.findByText('No place data for this area');
    markerRenderSpy.mockClear();

    await setPosition(offsetCoordinate(COUNTRYSIDE, { northM: 80 }));

    expect(markerRenderSpy.mock.calls.map(([props]) => props.accessibilityLabel)).toEqual(['Your position']);
  });
});

describe('queries', () => {
  it('keeps its listeners while their ranges cover the view', async () => {
    await createTestReports([{}, getTownCoordinate({ eastM: 60 })]);
    await renderApp();
    await screen.findByLabelText('2 reports');
    const subscribeSpy = jest.spyOn(reportQueries, 'subscribeToReports');

    panMap(SAMPLE_TOWN_CENTER, 17);
    await screen.findAllByLabelText('Report: Pothole');
    panMap(COUNTRYSIDE);
    await screen.findByText('No reports yet');

    expect(subscribeSpy).toHaveBeenCalledTimes(1);
  });

  it('says so when the query limit cuts the results', async () => {
    await createTestReports(Array.from({ length: reportQueries.REPORT_QUERY_LIMIT + 1 }, () => ({})));

    await renderApp();

    expect(await screen.findByText('Some reports are not shown. Zoom in to see them all.')).toBeVisible();
  });
});

describe('without a connection', () => {
  it('keeps 5 cached pins when Firestore answers with an empty snapshot from its cache', async () => {
    await storeCachedReports({ reportCount: 5, spacingM: 200 });
    await writeJson(VIEWPORT_STORAGE_KEY, estimateViewport({ center: SAMPLE_TOWN_CENTER, zoom: 15 }));

    await renderApp({ prepareServices: (services) => disableNetwork(services.backend.firestore) });

    expect(await screen.findByText('Offline')).toBeVisible();
    expect(getReportMarkerLabels()).toHaveLength(5);
    expect(screen.queryByText('No reports yet')).toBeNull();
    expect(await readJson(REPORTS_STORAGE_KEY)).toHaveLength(5);
  });

  it('shows the reports of the last session', async () => {
    await createTestReport();
    await renderApp();
    await screen.findByLabelText('Report: Pothole');
    await setOnline(false);

    await restartApp();

    expect(await screen.findByLabelText('Report: Pothole')).toBeOnTheScreen();
  });

  it('drops cached reports that have ended once it reconnects', async () => {
    await storeCachedReports({ reportCount: 1, spacingM: 100 });
    await setOnline(false);
    await renderApp();
    await waitForCamera(SAMPLE_TOWN_CENTER);

    await setOnline(true);
    await screen.findByText('No reports yet');

    expect(await readJson(REPORTS_STORAGE_KEY)).toEqual([]);
  });
});

describe('camera', () => {
  it('opens on the last area with a banner when location is denied', async () => {
    await renderApp({ position: null });
    panMap(COUNTRYSIDE, 14);
    locationMock.permissionStatus = 'denied';

    await restartApp();

    expect(await screen.findByText('Turn on location')).toBeVisible();
    expect(getMapCamera()).toMatchObject({ ...COUNTRYSIDE, zoom: 14 });
  });

  it("returns to the user's position with the recentre button", async () => {
    await renderApp();
    await waitForCamera(SAMPLE_TOWN_CENTER);
    panMap(COUNTRYSIDE);

    await pressControl('Show my position');

    await waitFor(() => expect(getMapCamera()).toMatchObject(SAMPLE_TOWN_CENTER));
  });
});

describe('heat map tiles', () => {
  async function renderCountedReports() {
    await createTestReports([{}, {}, { category: 'accident' }]);
    await backend.runJob('updateHeatmap');
    await renderApp();
    await waitForCamera(SAMPLE_TOWN_CENTER);
  }

  function getHeatWeights() {
    return screen.getByTestId('map-heatmap').props.points.map((point) => point.weight);
  }

  it('shows counts of the filtered categories when zoomed out, without listening to reports', async () => {
    await renderCountedReports();
    const subscribeSpy = jest.spyOn(reportQueries, 'subscribeToReports');

    panMap(SAMPLE_TOWN_CENTER, 9);
    await pressControl('Potholes');

    await waitFor(() => expect(getReportMarkerLabels()).toEqual(['2 reports']));
    expect(subscribeSpy).not.toHaveBeenCalled();
  });

  it('shows the full count in place of pins that the query limit cuts', async () => {
    const reportCount = reportQueries.REPORT_QUERY_LIMIT + 1;
    await createTestReports(Array.from({ length: reportCount }, () => ({})));
    await backend.runJob('updateHeatmap');

    await renderApp();
    await screen.findByText(/^Some reports are not shown/);

    await waitFor(() => expect(getReportMarkerLabels()).toEqual([`${reportCount} reports`]));
  });

  it('draws the heat map with a legend for a guest', async () => {
    await renderCountedReports();

    await pressControl('Heat map');

    await waitFor(() => expect(getHeatWeights()).toEqual([5]));
    expect(screen.getByText('Hazard hot spots')).toBeVisible();
  });

  it('removes the heat map when the filter matches nothing', async () => {
    await renderCountedReports();
    await pressControl('Heat map');
    await screen.findByTestId('map-heatmap');

    await pressControl('Roadworks');

    expect(await screen.findByText('No reports of this kind here.')).toBeVisible();
    expect(screen.queryByTestId('map-heatmap')).toBeNull();
  });
});
