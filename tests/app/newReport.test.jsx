import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { denyCameraPermission } from 'expo-camera';
import { listFileUris } from 'expo-file-system';
import { createPickerResult, getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { locationMock } from 'expo-location';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import * as reportAuthorship from '../../services/reportAuthorship.js';
import { backend, createTestUser, getDocument, listDocuments } from '../support/backend.js';
import { dragMarker, panMap, pressMap } from '../support/map.js';
import { startPotholeReport, takePhoto, waitForReport } from '../support/newReport.js';
import { pressControl, renderApp, restartApp, setOnline, setPosition } from '../support/renderApp.jsx';
import { createTestJpeg, createTestReport } from '../support/reports.js';

const PIN_COORDINATE = offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM: 80 });
let user;

beforeEach(async () => {
  backend.dependencies.geo = { ...backend.dependencies.geo, reverseGeocode: async () => 'Bazaar Street 18' };
  user = await createTestUser();
});

async function openForm(fix) {
  await renderApp({ user, position: null });
  await startPotholeReport(fix);
}

it('files a report in three taps and shows the points', async () => {
  await openForm();

  await pressControl('Send report');

  expect(await screen.findByRole('button', { name: '+10 points' })).toBeOnTheScreen();
  expect(await waitForReport(user)).toMatchObject({ category: 'pothole_crack', ...SAMPLE_TOWN_CENTER });
});

describe('the pin', () => {
  it('has to be placed when location is denied', async () => {
    locationMock.permissionStatus = 'denied';
    await openForm(null);
    await pressControl('Send report');
    expect(await screen.findByText('Place the pin on the map first.')).toBeOnTheScreen();

    panMap(PIN_COORDINATE, 16);
    pressMap(PIN_COORDINATE);
    await screen.findByText('Bazaar Street 18');
    await pressControl('Send report');

    expect(await waitForReport(user)).toMatchObject(PIN_COORDINATE);
  });

  it.each([
    ['10 minutes old', { timeMs: Date.now() - 600_000 }, /out of date/],
    ['within 800 m', { accuracyM: 800 }, /800 m off/],
  ])('has to be checked when the fix is %s', async (_description, fixFields, expectedHint) => {
    await openForm({ ...SAMPLE_TOWN_CENTER, ...fixFields });

    await pressControl('Send report');
    await pressControl('Move the pin');

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
    expect(await listDocuments('reports')).toEqual([]);
  });

  it('stays where it was dragged when a better fix arrives', async () => {
    await openForm({ ...SAMPLE_TOWN_CENTER, accuracyM: 800 });

    dragMarker(screen.getByLabelText('Position of the report'), PIN_COORDINATE);
    await setPosition(SAMPLE_TOWN_CENTER);
    await pressControl('Send report');

    expect(await waitForReport(user)).toMatchObject(PIN_COORDINATE);
  });

  it('returns to the GPS position after an accidental tap', async () => {
    await openForm();
    pressMap(PIN_COORDINATE);

    await pressControl('Move the pin to my position');
    await pressControl('Send report');

    expect(await waitForReport(user)).toMatchObject(SAMPLE_TOWN_CENTER);
  });
});

describe('photos', () => {
  it('come from the gallery, 4 at most, when the camera is denied', async () => {
    denyCameraPermission();
    launchImageLibraryAsync.mockResolvedValue(createPickerResult(Array(5).fill(await createTestJpeg())));
    await openForm();

    await pressControl('Open the camera');
    await screen.findByText('The camera is not available');
    await pressControl('Choose from gallery');
    await screen.findByText('Photos · 4 of 4');
    await pressControl('Send report');

    expect((await waitForReport(user)).photoUrls).toHaveLength(4);
  });

  it('that cannot be encoded give a message, are not uploaded and leave the draft intact', async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult([Buffer.from('\0\0\0\x18ftypheic')]));
    await openForm();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Deep hole');

    await pressControl('Choose from gallery');

    expect(await screen.findByText('This photo could not be added')).toBeOnTheScreen();
    await pressControl('Send report');
    expect(await waitForReport(user)).toMatchObject({ note: 'Deep hole', photoUrls: [] });
  });
});

describe('the draft', () => {
  it('is restored when the system ends the app while the picker is open', async () => {
    launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
    await openForm();
    dragMarker(screen.getByLabelText('Position of the report'), PIN_COORDINATE);
    fireEvent.changeText(screen.getByLabelText('Note'), 'Deep hole');
    await takePhoto();
    await pressControl('Choose from gallery');

    getPendingResultAsync.mockResolvedValueOnce(createPickerResult([await createTestJpeg()]));
    await restartApp({ user });
    await screen.findByText('Photos · 2 of 4');
    await pressControl('Send report');

    const photoUrls = [expect.any(String), expect.any(String)];
    expect(await waitForReport(user)).toMatchObject({
      ...PIN_COORDINATE,
      category: 'pothole_crack',
      note: 'Deep hole',
      photoUrls,
    });
  });

  it('cannot be left while it is being sent', async () => {
    jest.spyOn(reportAuthorship, 'fetchIsReportAuthor').mockReturnValueOnce(new Promise(() => {}));
    await createTestReport();
    const view = await renderApp({ user });
    await screen.findByLabelText('Report: Pothole');
    await startPotholeReport();
    await pressControl('Send report');

    await pressControl('Back');

    expect(view.getPathname()).toBe('/report/new');
  });

  it('and its photos are discarded only after a question', async () => {
    await openForm();
    await takePhoto();

    await pressControl('Back');
    expect(listFileUris()).toHaveLength(1);
    await pressControl('Discard report');

    await pressControl('Report a hazard');
    expect(await screen.findByRole('radio', { name: 'Pothole' })).not.toBeChecked();
    expect(listFileUris()).toEqual([]);
  });
});

describe('a duplicate of a report on the map', () => {
  let existingReport;

  beforeEach(async () => {
    existingReport = await createTestReport(offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM: 10 }));
    await renderApp({ user });
    await screen.findByLabelText('Report: Pothole');
    await startPotholeReport();
    await pressControl('Send report');
    await screen.findByText('Confirm existing instead?');
  });

  it('can confirm the existing report', async () => {
    await pressControl('Confirm existing');

    await waitFor(async () => expect((await getDocument(`reports/${existingReport.id}`)).confirmCount).toBe(1));
    expect(await listDocuments('reports')).toHaveLength(1);
  });

  it('can be filed anyway', async () => {
    await pressControl('Send as new');

    expect(await waitForReport(user)).toMatchObject({ earnedPoints: 10 });
  });
});

it("says so when the duplicate is the user's own unsent report", async () => {
  await openForm();
  await setOnline(false);
  await pressControl('Send report');

  await startPotholeReport();
  await pressControl('Send report');

  expect(await screen.findByText('You already reported this')).toBeOnTheScreen();
});
