import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseCoordinates } from '../stationEdit';

it.each([
  '7.767, -72.225',
  '7.767,-72.225',
  '7,767, -72,225',
  '(7.767° −72.225°)',
  '7,767;-72,225',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 7.767, lng: -72.225 });
});

it.each(['', '7.767', '7 46 -72 13', '97, -72'])('rejects %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

it('parses any formatted position', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1e5, max: 13e5 }),
      fc.integer({ min: -74e5, max: -59e5 }),
      (latUnits, lngUnits) => {
        const position = { lat: latUnits / 1e5, lng: lngUnits / 1e5 };
        expect(parseCoordinates(`${position.lat}, ${position.lng}`)).toEqual(position);
      }
    )
  );
});
