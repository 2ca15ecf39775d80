export { findNearestPois } from './findNearestPois.js';
export { findPois } from './findPois.js';
export { reverseGeocode } from './reverseGeocode.js';
export { searchAddress } from './searchAddress.js';
