import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { getSearchOrigin } from '../../utils/searchOrigin.js';

const BAGHDAD = { lat: 33.31, lng: 44.37 };
const ERBIL = { lat: 36.19, lng: 44.01 };

it('is the position while the map shows the same city', () => {
  const viewport = { center: offsetCoordinate(BAGHDAD, { eastM: 8000 }), zoom: 16 };

  expect(getSearchOrigin(BAGHDAD, viewport)).toEqual({ coordinate: BAGHDAD, isOwnPosition: true });
});

it('is the position while the map spans several cities', () => {
  expect(getSearchOrigin(BAGHDAD, { center: ERBIL, zoom: 6 })).toEqual({ coordinate: BAGHDAD, isOwnPosition: true });
});

it('is the map centre while the map shows another city', () => {
  expect(getSearchOrigin(BAGHDAD, { center: ERBIL, zoom: 12 })).toEqual({ coordinate: ERBIL, isOwnPosition: false });
});

it('is the map centre without a position', () => {
  expect(getSearchOrigin(null, { center: ERBIL, zoom: 12 })).toEqual({ coordinate: ERBIL, isOwnPosition: false });
});

it('is null without a position while the map spans several cities', () => {
  expect(getSearchOrigin(null, { center: ERBIL, zoom: 6 })).toBeNull();
});
