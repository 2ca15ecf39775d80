import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import seedrandom from 'seedrandom';
import sharp from 'sharp';
import { getDistanceM } from '../../functions/src/domain/geometry.js';
import { getExpiresAtMs } from '../../functions/src/domain/reports.js';
import { drawHazardPhoto } from '../drawHazardPhoto.js';
import { SAMPLE_TOWN_CENTER } from '../sampleRegion/center.js';
import { getGridCoordinate } from '../sampleRegion/source/grid.js';
import { createStreetFeatures } from '../sampleRegion/source/streets.js';
import { REPORT_NOTES } from './reportNotes.js';

const REPORT_COUNT = 70;
/** Every fourth report is the driver's: 17 reports and 35 confirmations, which make 240 points. */
const DRIVER_CONFIRM_COUNTS = [4, 0, 3, 1, 6, 2, 0, 3, 1, 2, 5, 0, 1, 3, 2, 0, 2];
const MEMBER_CONFIRM_COUNTS = [7, 1, 0, 2, 0, 0, 1, 0, 0, 0, 1, 0, 0, 3, 0, 0, 0, 1, 0, 0, 0, 0, 0];
// prettier-ignore
const CATEGORY_CYCLE = [
  'pothole_crack', 'construction', 'accident', 'pothole_crack', 'traffic_light', 'flood_obstacle', 'poor_lighting',
  'other', 'pothole_crack', 'construction', 'pothole_crack', 'poor_lighting', 'pothole_crack',
];
const MIN_SPACING_M = 130;

const getCyclicItem = (values, index) => values[index % values.length];

function listStreetPoints() {
  return createStreetFeatures()
    .filter(({ tags }) => tags.highway)
    .flatMap(({ tags, points }) =>
      points.map((point) => ({ ...getGridCoordinate(point), isMainRoad: tags.highway !== 'residential' })),
    );
}

/** Returns street coordinates in order of distance from the centre, half of them on main roads. */
function selectCoordinates(getRandom) {
  const streetPoints = listStreetPoints();
  const coordinates = [];
  for (let index = 0; index < REPORT_COUNT; index += 1) {
    const minDistanceM = 70 + 22 * index;
    const candidates = streetPoints
      .filter((point) => point.isMainRoad || index % 2 === 1)
      .filter((point) => coordinates.every((coordinate) => getDistanceM(coordinate, point) > MIN_SPACING_M))
      .map((point) => ({ ...point, distanceM: getDistanceM(SAMPLE_TOWN_CENTER, point) }))
      .filter(({ distanceM }) => distanceM > minDistanceM)
      .sort((first, second) => first.distanceM - second.distanceM);
    const { lat, lng } = candidates[Math.floor(getRandom() * 4)];
    coordinates.push({ lat, lng });
  }
  return coordinates;
}

/** Most reports are recent, and those of an expiring category have at least 3 hours left. */
function selectAgeMs(category, index, getRandom) {
  const minAgeMs = 25 * millisecondsInMinute;
  if (getExpiresAtMs(category, 0) !== null) return minAgeMs + Math.round(getRandom() * 2.5 * millisecondsInHour);
  return minAgeMs + Math.round(getRandom() ** 3 * Math.min(index, 30) * millisecondsInDay);
}

function planReports({ driverUid, memberUids }) {
  const getRandom = seedrandom('sample reports');
  return selectCoordinates(getRandom).map((coordinate, index) => {
    const category = getCyclicItem(CATEGORY_CYCLE, index);
    const isByDriver = index % 4 === 3;
    // Squaring favours the first members, which spreads the leaderboard.
    const authorUid = isByDriver ? driverUid : memberUids[Math.floor(getRandom() ** 2 * memberUids.length)];
    const confirmCount = isByDriver
      ? DRIVER_CONFIRM_COUNTS[(index - 3) / 4]
      : getCyclicItem(MEMBER_CONFIRM_COUNTS, index);
    const photoCount = index < 8 || index % 9 === 0 ? getCyclicItem([2, 1, 1, 1, 1], index) : 0;
    const note = index % 3 === 2 && index > 8 ? null : getCyclicItem(REPORT_NOTES[category], index);
    return {
      submission: { reportId: `seed-report-${index}`, category, ...coordinate, note, photoCount },
      authorUid,
      confirmerUids: memberUids.filter((uid) => uid !== authorUid).slice(0, confirmCount),
      ageMs: selectAgeMs(category, index, getRandom),
    };
  });
}

async function seedReport({ submission, authorUid, confirmerUids, ageMs }, callAsUser) {
  const { reportId, category, photoCount } = submission;
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex += 1) {
    const photo = await sharp(Buffer.from(drawHazardPhoto(category, photoIndex)))
      .jpeg()
      .toBuffer();
    await callAsUser(
      authorUid,
      'uploadPhoto',
      { reportId, photoIndex, photoBase64: photo.toString('base64') },
      { ageMs },
    );
  }
  await callAsUser(authorUid, 'submitReport', submission, { ageMs });
  for (const [voteIndex, uid] of confirmerUids.entries()) {
    await callAsUser(uid, 'castVote', { reportId, kind: 'confirm' }, { ageMs: Math.round(ageMs / (voteIndex + 2)) });
  }
}

/** Files `seed-report-0` (nearest to the town centre) to `seed-report-69`, with their photos and confirmations. */
export async function seedReports(context) {
  const oldestFirst = planReports(context).sort((first, second) => second.ageMs - first.ageMs);
  for (const report of oldestFirst) await seedReport(report, context.callAsUser);
}
