import './preview.css';
import { signInWithCustomToken } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { use } from 'react';
import { View } from 'react-native';
import { AppRoot } from '../../AppRoot.jsx';
import { createDevServices } from '../createDevServices.js';
import { createPreviewServices } from './createPreviewServices.js';
import { simulateFontScale } from './fontScale.js';
import { getStoredDirection } from './layoutDirection.js';

const services = createDevServices(createPreviewServices);

/** Applies the position and login that a screenshot scene has put into `localStorage`. */
async function applySceneSettings() {
  const position = JSON.parse(localStorage.getItem('preview/position'));
  const customToken = localStorage.getItem('preview/customToken');
  localStorage.removeItem('preview/customToken');
  if (position) services.location.setPosition(position);
  if (customToken) await signInWithCustomToken(services.backend.auth, customToken);
}

// The Firestore emulator keeps serving the listeners of a page that just closes, which slows every later write.
window.addEventListener('pagehide', () => terminate(services.backend.firestore));
document.documentElement.dir = getStoredDirection();
simulateFontScale(Number(localStorage.getItem('preview/fontScale') ?? 1));
const sceneSettingsPromise = applySceneSettings();

export function DevApp() {
  use(sceneSettingsPromise);
  return (
    <View dir={getStoredDirection()} style={{ flex: 1 }}>
      <AppRoot services={services} />
    </View>
  );
}
