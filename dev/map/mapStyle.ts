import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { type Palette, TINT_OPACITY } from '@lib/brand/colors';
import { FONT_FAMILIES } from '@lib/brand/typography';
import type { CircleShape } from '@lib/geo/circleShape';
import type { LatLon } from '@lib/geo/coordinates';

import { createBasemapUrl } from './basemapData';

const BASEMAP_URL = createBasemapUrl();

/** The smallest country that gets a label at each zoom, in square degrees. */
const MIN_LABELLED_AREA: ExpressionSpecification = ['step', ['zoom'], 150, 1, 22, 2, 8, 3, 0];

export function createMapStyle(colors: Palette, circle?: CircleShape | null): StyleSpecification {
  return {
    version: 8,
    sources: {
      basemap: { type: 'geojson', data: BASEMAP_URL, maxzoom: 8 },
      circle: {
        type: 'geojson',
        data: convertCircle(circle ?? { fills: [], outlines: [] }),
        tolerance: 0,
      },
    },
    layers: [...createLandLayers(colors), createLabelLayer(colors), ...createCircleLayers(colors)],
  };
}

function matchKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

function createLandLayers({ map }: Palette): LayerSpecification[] {
  const source = 'basemap';
  return [
    { id: 'water', type: 'background', paint: { 'background-color': map.water } },
    {
      id: 'land',
      type: 'fill',
      source,
      filter: matchKind('land'),
      paint: { 'fill-color': map.land },
    },
    {
      id: 'states',
      type: 'line',
      source,
      filter: matchKind('states'),
      minzoom: 2,
      paint: { 'line-color': map.boundary, 'line-width': 0.5 },
    },
    {
      id: 'countries',
      type: 'line',
      source,
      filter: matchKind('countries'),
      paint: { 'line-color': map.boundary, 'line-width': 0.8 },
    },
  ];
}

function createLabelLayer({ map }: Palette): LayerSpecification {
  return {
    id: 'labels',
    type: 'symbol',
    source: 'basemap',
    filter: ['all', matchKind('label'), ['>=', ['get', 'area'], MIN_LABELLED_AREA]],
    layout: {
      'text-field': ['get', 'name'],
      // The style has no `glyphs` URL, so MapLibre draws with the page's own fonts.
      'text-font': [FONT_FAMILIES.regular],
      'text-size': 11,
      'text-max-width': 7,
      'text-padding': 6,
      'symbol-sort-key': ['-', ['get', 'area']],
    },
    paint: { 'text-color': map.label, 'text-halo-color': map.land, 'text-halo-width': 1 },
  };
}

function createCircleLayers({ location }: Palette): LayerSpecification[] {
  const source = 'circle';
  return [
    {
      id: 'circle-fill',
      type: 'fill',
      source,
      filter: matchKind('fill'),
      paint: { 'fill-color': location, 'fill-opacity': TINT_OPACITY, 'fill-antialias': false },
    },
    {
      id: 'circle-outline',
      type: 'line',
      source,
      filter: matchKind('outline'),
      paint: { 'line-color': location, 'line-width': 2 },
    },
  ];
}

function convertCircle({ fills, outlines }: CircleShape): FeatureCollection {
  const convertLine = (points: LatLon[]) => points.map(({ lon, lat }) => [lon, lat]);
  const polygons = fills.map((points) => [convertLine([...points, points[0]])]);
  return {
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        properties: { kind: 'fill' },
        geometry: { type: 'MultiPolygon', coordinates: polygons },
      },
      {
        type: 'Feature',
        properties: { kind: 'outline' },
        geometry: { type: 'MultiLineString', coordinates: outlines.map(convertLine) },
      },
    ],
  };
}
