import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { listDocuments } from './backend.js';
import { pressControl, setPosition } from './renderApp.jsx';

/** Presses + with a GPS `fix` of this moment, or with none for null, and chooses Pothole. */
export async function startPotholeReport(fix = SAMPLE_TOWN_CENTER) {
  await screen.findByRole('button', { name: 'Report a hazard' });
  if (fix) await setPosition(fix);
  await pressControl('Report a hazard');
  await pressControl('Pothole', 'radio');
}

export async function takePhoto() {
  await pressControl('Open the camera');
  await pressControl('Take photo');
  await screen.findByLabelText('Photo 1');
}

/** Waits until the server has exactly one report by `user`, and returns it. */
export function waitForReport(user) {
  return waitFor(async () => {
    const reports = (await listDocuments('reports')).filter((report) => report.authorId === user.uid);
    expect(reports).toHaveLength(1);
    return reports[0];
  });
}
