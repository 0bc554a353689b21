import * as fc from 'fast-check';

import { decodeQuakes, encodeQuakes } from '@lib/storage/quakeCodec';

import { createQuake } from '../../support/quakes';

const FIELD_NAMES =
  'mag magType place updated depthKm sig status type title url ids tsunami felt mmi alert'.split(
    ' ',
  );

test('decoding returns exactly the encoded events, whatever the feed contained', () => {
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.double(),
    fc.constantFrom(null, 1, -0, 'red', ',a,b,'),
  );
  const quake = fc.dictionary(fc.constantFrom(...FIELD_NAMES), value).map(createQuake);
  fc.assert(
    fc.property(fc.array(quake), (quakes) => {
      expect(decodeQuakes(encodeQuakes(quakes))).toStrictEqual(quakes);
    }),
  );
});
