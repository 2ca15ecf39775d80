import { getReactNativePersistence } from 'firebase/auth';
import { createBackend } from './backend.js';
import * as datePicker from './datePicker.jsx';
import * as driveLocation from './driveLocation.js';
import { createDriveSession } from './driveSession.js';
import * as exportFiles from './exportFiles.js';
import * as layoutDirection from './layoutDirection.js';
import * as location from './location.js';
import * as maps from './maps.js';
import * as notifications from './notifications.js';
import * as permissions from './permissions.js';
import * as photos from './photos.js';
import * as secureStorage from './secureStorage.js';
import * as speech from './speech.js';

/** Creates the services that `useServices` returns. `config` is `extra.config` of the Expo configuration. */
export function createPhoneServices(config) {
  return {
    backend: createBackend(config, getReactNativePersistence(secureStorage)),
    operator: config.operator,
    driveSession: createDriveSession(),
    datePicker,
    driveLocation,
    exportFiles,
    layoutDirection,
    location,
    maps,
    notifications,
    permissions,
    photos,
    secureStorage,
    speech,
  };
}
