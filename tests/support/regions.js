import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';

export const BAGHDAD = { lat: 33.3, lng: 44.4 };
export const HEIDELBERG = { lat: 49.4, lng: 8.7 };

const temporaryDirectories = [];
afterAll(() => Promise.all(temporaryDirectories.map((directory) => rm(directory, { recursive: true }))));

/** The directory is removed after the test file's last test. */
export async function createTemporaryDirectory() {
  temporaryDirectories.push(await mkdtemp(path.join(os.tmpdir(), 'agadar-regions-')));
  return temporaryDirectories.at(-1);
}

/** Converts `[eastM, northM]` from `BAGHDAD` to a coordinate. A coordinate is returned unchanged. */
export function getCoordinate(position) {
  return Array.isArray(position) ? offsetCoordinate(BAGHDAD, { eastM: position[0], northM: position[1] }) : position;
}

export function createNode(tags, position = [0, 0]) {
  return { id: randomUUID(), type: 'node', tags, lines: [[getCoordinate(position)]] };
}

export function createWay(tags, ...positions) {
  return { id: randomUUID(), type: 'way', tags, lines: [positions.map(getCoordinate)] };
}

export function createRoad(name, start = [-500, 0], end = [500, 0]) {
  return createWay({ highway: 'residential', name }, start, end);
}

export function createHouse(street, houseNumber, position) {
  return createNode({ 'addr:street': street, 'addr:housenumber': houseNumber }, position);
}

export function createOutline(tags, [west, south], [east, north]) {
  return createWay(tags, [west, south], [east, south], [east, north], [west, north], [west, south]);
}

/** Returns a `Geo`, and its `dataDirectory`, with one region for each list of features. */
export async function createTestGeo(...featureLists) {
  const { createGeoFromFeatures } = await testHost.importModule('tests/support/host/testRegions.js');
  const dataDirectory = await createTemporaryDirectory();
  return { ...(await createGeoFromFeatures(dataDirectory, featureLists)), dataDirectory };
}
