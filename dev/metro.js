import { execa } from 'execa';
import express from 'express';
import { LOOPBACK_HOST, PORTS } from './emulators/addresses.js';
import { loadBasemap } from './preview/loadBasemap.js';
import { SAMPLE_TOWN_CENTER } from './sampleRegion/center.js';
import { SAMPLE_EXTRACT_PATH } from './sampleRegion/extractPath.js';

export const PREVIEW_URL = `http://localhost:${PORTS.metro}`;

/** Serves the streets that the browser preview's map draws. */
export async function startBasemapServer() {
  const extractPaths = [SAMPLE_EXTRACT_PATH, ...JSON.parse(process.env.DEV_BASEMAP_PATHS ?? '[]')];
  const basemap = await loadBasemap(extractPaths);
  return express()
    .get('/', (_request, response) => response.set('Access-Control-Allow-Origin', '*').json(basemap))
    .listen(PORTS.basemap, LOOPBACK_HOST);
}

/** Starts Metro on the dev entry and returns its execa process. */
export function startMetro({ stdio }) {
  const host = process.env.DEV_HOST;
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return execa('expo', ['start', '--dev-client', '--scheme', 'agadar', '--port', PORTS.metro, hostOption], {
    // NativeWind reads the Expo configuration of the working directory.
    cwd: import.meta.dirname,
    preferLocal: true,
    reject: false,
    stdio,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DEV_HOST: host,
      EXPO_PUBLIC_DEV_POSITION: process.env.EXPO_PUBLIC_DEV_POSITION ?? JSON.stringify(SAMPLE_TOWN_CENTER),
    },
  });
}
