export const HAZARD_CATEGORIES = [
  'pothole_crack',
  'traffic_light',
  'accident',
  'construction',
  'poor_lighting',
  'flood_obstacle',
  'other',
];

export const POI_CATEGORIES = [
  'fuel',
  'charging',
  'car_repair',
  'tyres',
  'car_wash',
  'parking',
  'hospital',
  'pharmacy',
  'police',
];
