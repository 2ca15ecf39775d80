/** Colour and MaterialCommunityIcons glyph of each hazard category. */
export const HAZARD_STYLES = {
  pothole_crack: { color: '#ea580c', icon: 'road-variant' },
  traffic_light: { color: '#a16207', icon: 'traffic-light' },
  accident: { color: '#dc2626', icon: 'car-emergency' },
  construction: { color: '#7c3aed', icon: 'traffic-cone' },
  poor_lighting: { color: '#db2777', icon: 'lightbulb-off' },
  flood_obstacle: { color: '#0e7490', icon: 'waves' },
  other: { color: '#475569', icon: 'alert' },
};

/** Colour and glyph of each POI category, and of a coupon partner's branch. */
export const POI_STYLES = {
  fuel: { color: '#3b82f6', icon: 'gas-station' },
  charging: { color: '#a855f7', icon: 'ev-station' },
  car_repair: { color: '#6366f1', icon: 'car-wrench' },
  tyres: { color: '#ea580c', icon: 'tire' },
  car_wash: { color: '#0891b2', icon: 'car-wash' },
  parking: { color: '#0284c7', icon: 'parking' },
  hospital: { color: '#ef4444', icon: 'hospital-box' },
  pharmacy: { color: '#16a34a', icon: 'pill' },
  police: { color: '#64748b', icon: 'police-badge' },
  partner: { color: '#d97706', icon: 'tag' },
};
