import { getWorldSize, projectLatitude } from '@lib/geo/mercator';
import { getViewport } from '@lib/map/camera';
import { getCircleCamera, getNearCamera, getWorldCamera } from '@lib/map/scopeCamera';

import { createQuake, PHONE_LAYOUT } from '../../support/quakes';

test.each([-62, 0, 80])(
  'the world view can centre on latitude %d without passing a map edge',
  (lat) => {
    const camera = getWorldCamera(
      [createQuake({ mag: 3 }), createQuake({ mag: 7, lat, lon: 5 })],
      PHONE_LAYOUT,
    );
    const { top } = getViewport(camera, PHONE_LAYOUT);
    const bottom = top + PHONE_LAYOUT.height / getWorldSize(camera.zoom);
    expect(camera).toMatchObject({ lat, lon: 5 });
    expect(top).toBeGreaterThanOrEqual(-1e-9);
    expect(bottom).toBeLessThanOrEqual(1 + 1e-9);
  },
);

test('a circle across 180° is framed like the same circle elsewhere', () => {
  const frameAt = (lon) =>
    getCircleCamera({ center: { lat: -37, lon }, radiusKm: 170 }, PHONE_LAYOUT);
  expect(frameAt(179.4).lon).toBeCloseTo(179.4);
  expect(frameAt(179.4).zoom).toBeCloseTo(frameAt(0).zoom);
});

test('a circle around a pole is framed with its centre in view', () => {
  const camera = getCircleCamera({ center: { lat: 85, lon: 30 }, radiusKm: 2000 }, PHONE_LAYOUT);
  const { top, bottom } = getViewport(camera, PHONE_LAYOUT);
  expect(camera.lon).toBeCloseTo(30, -1);
  expect(top).toBeLessThan(projectLatitude(85));
  expect(bottom).toBeGreaterThan(projectLatitude(67));
});

test('the near view includes an event across 180° at a regional zoom', () => {
  const { zoom } = getNearCamera({ lat: 0, lon: 179 }, [{ lat: 0, lon: -179 }], PHONE_LAYOUT);
  expect(zoom).toBeCloseTo(6.77, 1);
});
