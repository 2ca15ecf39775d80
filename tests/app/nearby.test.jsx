import { screen, waitFor } from '@testing-library/react-native';
import { locationMock } from 'expo-location';
import { Linking } from 'react-native';
import { createFakeGeo } from '../../dev/fakeGeo.js';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { VIEWPORT_STORAGE_KEY } from '../../services/mapStore.js';
import { writeJson } from '../../services/storage.js';
import * as proximity from '../../utils/proximity.js';
import { estimateViewport } from '../../utils/viewport.js';
import { backend, createTestUser } from '../support/backend.js';
import { interceptFunction } from '../support/interceptFunction.js';
import { pressControl, renderApp, restartApp, setOnline, setPosition } from '../support/renderApp.jsx';
import { createTestReport, createTestReports } from '../support/reports.js';

const KARWAN_TYRES = { lat: 35.89995, lng: 43.802 };

const findRow = (name) => screen.findByRole('button', { name });
const offsetFromCenter = (offset) => offsetCoordinate(SAMPLE_TOWN_CENTER, offset);

function setNearestPois(...fieldsOfPois) {
  const defaults = { category: 'pharmacy', ...SAMPLE_TOWN_CENTER, timeZone: 'Asia/Baghdad', openIntervals: null };
  const findNearestPois = fieldsOfPois.map((fields, index) => ({ ...defaults, id: `node/${index}`, ...fields }));
  backend.dependencies.geo = createFakeGeo({ responses: { findNearestPois } });
}

describe('Places', () => {
  it('shows a guest the opening status, distance and direction of a place', async () => {
    await renderApp({ path: '/nearby' });

    expect(await findRow(/Karwan Tyres/)).toHaveTextContent(/Open 24 h180 m.?E$/u);
  });

  it('finds a hospital far outside the visible area', async () => {
    await renderApp({ path: '/nearby', position: offsetFromCenter({ eastM: 1500, northM: -1500 }) });

    await pressControl('Hospital');

    expect(await findRow(/Zerin Hospital/)).toHaveTextContent(/km/);
  });

  it('labels an unnamed place by its category', async () => {
    setNearestPois({ name: null });

    await renderApp({ path: '/nearby' });

    expect(await findRow(/Hours unknown/)).toHaveTextContent(/Pharmacy/);
  });

  it('hides a closed place under "Open now"', async () => {
    setNearestPois({ name: 'Closed Pharmacy', openIntervals: [] });
    await renderApp({ path: '/nearby' });
    await findRow(/Closed Pharmacy/);

    await pressControl('Open now');

    expect(await screen.findByText('Nothing nearby')).toBeOnTheScreen();
  });

  it('measures from the map centre without the location permission', async () => {
    locationMock.permissionStatus = 'denied';
    const center = offsetCoordinate(KARWAN_TYRES, { northM: 50 });
    await writeJson(VIEWPORT_STORAGE_KEY, estimateViewport({ center, zoom: 16 }));

    await renderApp({ path: '/nearby' });

    expect(await findRow(/Karwan Tyres/)).toHaveTextContent(/h(49|50|51) m/);
  });

  it('says that an area outside coverage has no data', async () => {
    await renderApp({ path: '/nearby', position: { lat: -33.9, lng: 151.2 } });

    expect(await screen.findByText('No data for this area')).toBeOnTheScreen();
  });

  it('loads the places when a failed request is retried', async () => {
    const sendRequest = jest.fn().mockRejectedValue({ code: 'functions/internal' });
    await renderApp({ path: '/nearby', prepareServices: interceptFunction('findNearestPois', sendRequest) });
    await screen.findByText('Around you');
    await screen.findByText('Could not load');

    sendRequest.mockImplementation((_data, callServer) => callServer());
    await pressControl('Try again');

    expect(await findRow(/Karwan Tyres/)).toBeOnTheScreen();
  });

  it('keeps seen places and their opening status after an offline restart', async () => {
    await renderApp({ path: '/nearby' });
    await findRow(/Karwan Tyres/);

    await setOnline(false);
    await restartApp({ path: '/nearby' });

    expect(await findRow(/Karwan Tyres/)).toHaveTextContent(/Open 24 h/);
  });
});

describe('Hazards', () => {
  const listHazardTitles = () => screen.getAllByText(/^(Pothole|Accident)$/).map((title) => title.props.children);

  it('sorts by the distance from the current position', async () => {
    await createTestReport({ category: 'pothole_crack', ...offsetFromCenter({ eastM: -100 }) });
    await createTestReport({ category: 'accident', ...offsetFromCenter({ eastM: 600 }) });
    await renderApp({ path: '/nearby' });
    await pressControl('Hazards', 'tab');
    await waitFor(() => expect(listHazardTitles()).toEqual(['Pothole', 'Accident']));

    await setPosition(offsetFromCenter({ eastM: 500 }));

    await waitFor(() => expect(listHazardTitles()).toEqual(['Accident', 'Pothole']));
  });

  it('looks farther when few hazards are close', async () => {
    await createTestReport({ category: 'accident', ...offsetFromCenter({ northM: 5000 }) });
    await renderApp({ path: '/nearby' });

    await pressControl('Hazards', 'tab');

    expect(await findRow(/^Accident$/)).toHaveTextContent(/5 km/);
  });

  it('returns to the smallest radius when the filter changes', async () => {
    await createTestReports(Array.from({ length: proximity.MIN_NEARBY_REPORT_COUNT }, () => ({})));
    await renderApp({ path: '/nearby' });
    await pressControl('Hazards', 'tab');
    await pressControl('Accidents');
    await screen.findByText(/within 6 km/);

    await pressControl('All');

    expect(await screen.findByText('Hazards within 1.5 km')).toBeOnTheScreen();
  });

  it('renders no distance again on a position update of less than 50 m', async () => {
    await createTestReport(offsetFromCenter({ eastM: 300 }));
    await renderApp({ path: '/nearby' });
    await pressControl('Hazards', 'tab');
    await screen.findByText('300 m');
    const compassPointSpy = jest.spyOn(proximity, 'getCompassPoint');

    await setPosition(offsetFromCenter({ eastM: 40 }));

    expect(compassPointSpy).not.toHaveBeenCalled();
  });

  it('says when none is reported', async () => {
    await renderApp({ path: '/nearby' });

    await pressControl('Hazards', 'tab');

    expect(await screen.findByText('No hazards reported')).toBeOnTheScreen();
  });
});

describe('PoiSheet', () => {
  async function openKarwanTyres(options) {
    const view = await renderApp({ path: '/nearby', ...options });
    await pressControl(/Karwan Tyres/);
    await screen.findByRole('heading', { name: 'Karwan Tyres' });
    return view;
  }

  it('lists only the hazards within 200 m', async () => {
    await createTestReport({ category: 'accident', ...offsetCoordinate(KARWAN_TYRES, { northM: 190 }) });
    await createTestReport({
      category: 'pothole_crack',
      ...offsetCoordinate(KARWAN_TYRES, { northM: 150, eastM: 150 }),
    });

    await openKarwanTyres();

    expect(await screen.findByText('Accident')).toBeOnTheScreen();
    expect(screen.queryByText('Pothole')).not.toBeOnTheScreen();
  });

  it("expands to the week's hours", async () => {
    await openKarwanTyres();

    await pressControl(/Open 24 h/);

    expect(screen.getAllByText(/^\w+day$/)).toHaveLength(7);
  });

  it('dials the phone number', async () => {
    Linking.openURL.mockResolvedValue(true);
    setNearestPois({ name: 'Karwan Tyres', phone: '+964 750 123 4567' });
    await openKarwanTyres();

    await pressControl('Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+9647501234567');
  });

  it('starts a report at the place', async () => {
    setNearestPois({ name: 'Karwan Tyres', ...KARWAN_TYRES });
    const view = await openKarwanTyres({ user: await createTestUser() });

    await pressControl('Report a hazard here');

    expect(view.getPathnameWithParams()).toBe('/report/new?lat=35.89995&lng=43.802');
  });
});
