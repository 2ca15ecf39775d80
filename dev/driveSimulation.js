import CheapRuler from 'cheap-ruler';

const SPEED_MPS = 50 / 3.6;
const UPDATE_INTERVAL_MS = 1000;

/** Returns the coordinate at `distanceM` along a line, or its end. */
export function getCoordinateAlong(coordinates, distanceM) {
  const line = coordinates.map(({ lat, lng }) => [lng, lat]);
  const [lng, lat] = new CheapRuler(coordinates[0].lat, 'meters').along(line, distanceM);
  return { lat, lng };
}

/**
 * Stands in for `services/driveLocation.js`: it moves the simulated `location` along the route of the active drive.
 * Without a route it repeats the current position, as the GPS of a standing vehicle does.
 */
export function createSimulatedDriveLocation({ driveSession, location }) {
  let stopPlayback = null;

  return {
    async startDriveLocation({ onPosition }) {
      const { route } = driveSession.getState().drive;
      let distanceM = 0;
      let currentPosition = null;

      function advancePosition() {
        const coordinate = route ? getCoordinateAlong(route.coordinates, distanceM) : currentPosition;
        distanceM += (SPEED_MPS * UPDATE_INTERVAL_MS) / 1000;
        if (!coordinate) return;
        location.setPosition({ lat: coordinate.lat, lng: coordinate.lng, speedMps: route ? SPEED_MPS : 0 });
      }

      advancePosition();
      const intervalId = setInterval(advancePosition, UPDATE_INTERVAL_MS);
      const unsubscribe = location.subscribeToPosition((position) => {
        currentPosition = position;
        onPosition(position);
      });
      stopPlayback = () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },

    async stopDriveLocation() {
      stopPlayback?.();
    },
  };
}
