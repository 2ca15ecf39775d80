export const MAP_COLORS = {
  light: {
    land: '#e8edf3',
    park: '#dcebdf',
    water: '#bfdbfe',
    road: '#ffffff',
    mainRoad: '#ffffff',
    label: '#475569',
  },
  dark: {
    land: '#0d1117',
    park: '#0e1a17',
    water: '#12233f',
    road: '#1c2533',
    mainRoad: '#334155',
    label: '#94a3b8',
  },
};

function createMapStyle({ land, park, water, road, mainRoad, label }) {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    // Google's icons would compete with the hazard and POI markers.
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: label }] },
    { featureType: 'administrative.land_parcel', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: mainRoad }] },
    { featureType: 'road.local', elementType: 'geometry', stylers: [{ color: road }] },
  ];
}

/** The Google Maps `customMapStyle` of each colour scheme. */
export const MAP_STYLES = { light: createMapStyle(MAP_COLORS.light), dark: createMapStyle(MAP_COLORS.dark) };

/** From few hazards to many. The colours darken steadily, so their order holds without colour vision. */
export const HEATMAP_GRADIENT = {
  colors: ['#fde047', '#fb923c', '#dc2626', '#9f1239'],
  startPoints: [0.2, 0.5, 0.8, 1],
  colorMapSize: 256,
};
