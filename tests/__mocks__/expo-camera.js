import { Component, createElement } from 'react';
import { View } from 'react-native';
import { writeCacheFile } from '../support/cacheFiles.js';

const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };

export const Camera = { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() };

beforeEach(() => {
  Camera.getCameraPermissionsAsync.mockReset().mockResolvedValue(GRANTED_RESPONSE);
  Camera.requestCameraPermissionsAsync.mockReset().mockResolvedValue(GRANTED_RESPONSE);
});

/** For tests: makes the system report, and answer each request with, a permanent denial. */
export function denyCameraPermission() {
  const deniedResponse = { ...GRANTED_RESPONSE, status: 'denied', granted: false, canAskAgain: false };
  Camera.getCameraPermissionsAsync.mockResolvedValue(deniedResponse);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(deniedResponse);
}

/** Renders a view with the test id `camera-view`. Its pictures are 1600 × 1200 px and carry GPS tags. */
export class CameraView extends Component {
  componentDidMount() {
    this.props.onCameraReady?.();
  }

  async takePictureAsync() {
    const { encodeTestJpeg } = await testHost.importModule('tests/support/host/testImages.js');
    const size = { width: 1600, height: 1200 };
    return { uri: writeCacheFile(await encodeTestJpeg({ ...size, hasMetadata: true })), ...size };
  }

  render() {
    if (this.props.children) throw new Error('CameraView does not support children');
    return createElement(View, { testID: 'camera-view', ...this.props });
  }
}
