import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createBackend } from '../../services/backend.js';
import { createDriveSession } from '../../services/driveSession.js';
import { removeKeysWithPrefix } from '../../services/storage.js';
import * as datePicker from './datePicker.jsx';
import * as exportFiles from './exportFiles.js';
import * as layoutDirection from './layoutDirection.js';
import * as maps from './maps.jsx';
import * as notifications from './notifications.js';
import * as permissions from './permissions.js';
import * as photos from './photos.js';
import * as speech from './speech.js';

/** Creates the browser's counterpart of `createPhoneServices`. `createDevServices` adds the simulated location. */
export function createPreviewServices(config) {
  return {
    backend: createBackend(config, browserLocalPersistence),
    operator: config.operator,
    driveSession: createDriveSession(),
    secureStorage: { ...AsyncStorage, removeKeysWithPrefix },
    datePicker,
    exportFiles,
    layoutDirection,
    maps,
    notifications,
    permissions,
    photos,
    speech,
  };
}
