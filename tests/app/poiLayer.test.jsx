import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { createTestUser } from '../support/backend.js';
import { createTestCoupon } from '../support/coupons.js';
import { interceptFunction } from '../support/interceptFunction.js';
import { getMarkerLabels, panMap } from '../support/map.js';
import { pressControl, renderApp, restartApp } from '../support/renderApp.jsx';

const OUTSIDE_COVERAGE = { lat: -33.9, lng: 151.2 };

const waitForMarker = (label) => waitFor(() => expect(getMarkerLabels()).toContain(label));

it('hides the places when zoomed out', async () => {
  await renderApp();
  await waitForMarker('Karwan Tyres');

  panMap(SAMPLE_TOWN_CENTER, 13.5);

  await waitFor(() => expect(getMarkerLabels()).toEqual(['Your position']));
});

it('remembers a hidden category after a restart', async () => {
  await renderApp();
  await pressControl('Map layers');
  await pressControl('Tyre shop');

  await restartApp();

  await waitForMarker('Noor Pharmacy');
  expect(getMarkerLabels()).not.toContain('Karwan Tyres');
});

it('requests nothing when the map is panned back', async () => {
  const sendRequest = jest.fn((_data, callServer) => callServer());
  await renderApp({ prepareServices: interceptFunction('findPois', sendRequest) });
  await waitForMarker('Karwan Tyres');
  panMap(OUTSIDE_COVERAGE);
  await screen.findByText('No place data for this area');
  sendRequest.mockClear();

  panMap(SAMPLE_TOWN_CENTER);

  await waitForMarker('Karwan Tyres');
  expect(sendRequest).not.toHaveBeenCalled();
});

it('offers a retry when a tile request fails', async () => {
  const sendRequest = jest.fn().mockRejectedValue({ code: 'functions/internal' });

  await renderApp({ prepareServices: interceptFunction('findPois', sendRequest) });

  expect(await screen.findByRole('button', { name: /Places did not load/ })).toBeOnTheScreen();
});

it("lists a partner's coupon in the sheet of its branch marker", async () => {
  const branch = {
    name: 'Corner Wash',
    address: null,
    poiId: null,
    ...offsetCoordinate(OUTSIDE_COVERAGE, { eastM: 90 }),
  };
  await createTestCoupon({ title: { en: 'Free wash' }, branches: [branch] });
  await renderApp({ user: await createTestUser(), position: OUTSIDE_COVERAGE });

  await pressControl('Corner Wash');

  expect(await screen.findByRole('button', { name: /Free wash/ })).toBeOnTheScreen();
});
