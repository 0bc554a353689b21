import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { wrapLongitude } from '@lib/geo/coordinates';

type Atlas = Topology<Record<string, GeometryCollection<{ name: string }>>>;

const US_ATLAS: Atlas = require('us-atlas/states-10m.json');
const WORLD_ATLAS: Atlas = require('world-atlas/countries-50m.json');

/** Returns a blob URL of the GeoJSON, so that each map parses it in a worker. */
export function createBasemapUrl(): string {
  const countries = feature(WORLD_ATLAS, WORLD_ATLAS.objects.countries).features;
  const collection: FeatureCollection = {
    type: 'FeatureCollection',
    features: [
      ...countries.flatMap(({ geometry, properties }) =>
        geometry.type === 'Polygon' || geometry.type === 'MultiPolygon'
          ? createCountryFeatures(geometry, properties.name)
          : [],
      ),
      createBorderFeature(WORLD_ATLAS, 'countries'),
      createBorderFeature(US_ATLAS, 'states'),
    ],
  };
  return URL.createObjectURL(new Blob([JSON.stringify(collection)], { type: 'application/json' }));
}

function createBorderFeature(atlas: Atlas, objectName: string): Feature {
  const geometry = mesh(atlas, atlas.objects[objectName], (first, second) => first !== second);
  return { type: 'Feature', properties: { kind: objectName }, geometry };
}

/** Returns the land polygon, and a label at the centroid of the largest part. */
function createCountryFeatures(geometry: Polygon | MultiPolygon, name: string): Feature[] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const coordinates = polygons.map((rings) => rings.map(unwrapRing));
  const { area, centroid } = coordinates
    .map(([outerRing]) => measureRing(outerRing))
    .reduce((largest, part) => (part.area > largest.area ? part : largest));
  return [
    {
      type: 'Feature',
      properties: { kind: 'land' },
      geometry: { type: 'MultiPolygon', coordinates },
    },
    {
      type: 'Feature',
      properties: { kind: 'label', name, area },
      geometry: { type: 'Point', coordinates: centroid },
    },
  ];
}

/** Removes the 360° jumps at the antimeridian, which would smear Russia and Fiji across the map. */
function unwrapRing(ring: Position[]): Position[] {
  const [startLon] = ring[0];
  let previousLon = startLon;
  const unwrapped = ring.map(([lon, lat]) => {
    previousLon += wrapLongitude(lon - previousLon);
    return [previousLon, lat];
  });
  const enclosesSouthPole = Math.abs(previousLon - startLon) > 180;
  return enclosesSouthPole
    ? [...unwrapped, [previousLon, -90], [startLon, -90], unwrapped[0]]
    : unwrapped;
}

/** Shoelace formula, in square degrees. */
function measureRing(ring: Position[]) {
  let doubleArea = 0;
  let weightedLon = 0;
  let weightedLat = 0;
  ring.slice(1).forEach(([lon, lat], index) => {
    const [previousLon, previousLat] = ring[index];
    const cross = previousLon * lat - lon * previousLat;
    doubleArea += cross;
    weightedLon += (previousLon + lon) * cross;
    weightedLat += (previousLat + lat) * cross;
  });
  const centroid = [weightedLon / (3 * doubleArea), weightedLat / (3 * doubleArea)];
  return { area: Math.abs(doubleArea) / 2, centroid };
}
