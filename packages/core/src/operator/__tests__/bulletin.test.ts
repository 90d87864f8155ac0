import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findMentionedStations } from '../bulletin';

const POST =
  '⛽ Hoy surten: *LOS SAMANES*, E/S El Frailejon y Las Lomitas. Vaya a su estación de servicio.';

it.each([
  ['E/S Los Samanes (SUB)', 1],
  ['Estación de Servicio El Frailejón', 1],
  ['E/S Las Lom', 0],
  ['Estación de servicio', 0],
])('matches %s %i times', (name, expectedCount) => {
  expect(findMentionedStations([{ name }], POST)).toHaveLength(expectedCount);
});

it('finds a name between any two texts', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      expect(
        findMentionedStations([{ name: 'E/S El Cují' }], `${prefix} el cuji ${suffix}`)
      ).toHaveLength(1);
    })
  );
});
