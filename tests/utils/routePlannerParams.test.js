import { parseDestinationParams } from '../../utils/routePlannerParams.js';

describe('parseDestinationParams', () => {
  it('reads a named coordinate', () => {
    expect(parseDestinationParams({ lat: '35.9', lng: '-43.8', name: 'Bazaar' })).toEqual({
      lat: 35.9,
      lng: -43.8,
      name: 'Bazaar',
    });
  });

  it('names an unnamed destination by its coordinate', () => {
    expect(parseDestinationParams({ lat: '35.9', lng: '43.8' }).name).toContain('35.90000, 43.80000');
  });

  it.each([{}, { lat: '35.9' }, { lat: '', lng: '' }, { lat: 'north', lng: '43.8' }, { lat: '91', lng: '43.8' }])(
    'returns null for %j',
    (params) => {
      expect(parseDestinationParams(params)).toBeNull();
    },
  );
});
