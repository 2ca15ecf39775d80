import polylineCodec from '@googlemaps/polyline-codec';
import { POLYLINE_PRECISION } from '../../domain/routes.js';

export function decodePolyline(polyline) {
  return polylineCodec.decode(polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

export function reversePolyline(polyline) {
  return polylineCodec.encode(decodePolyline(polyline).reverse(), POLYLINE_PRECISION);
}
