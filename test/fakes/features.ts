import { parseFeed } from '@lib/feed/parseFeed';

/** A GeoJSON feature in the format of the USGS summary feeds. */
export type FeedFeature = {
  type: 'Feature';
  id: string;
  properties: { time: number; updated: number; mag: number | null; sig: number } & Record<
    string,
    unknown
  >;
  geometry: { type: 'Point'; coordinates: number[] };
};

export type Capture = { metadata: { generated: number }; features: FeedFeature[] };

type FeatureOptions = {
  id: string;
  time: number;
  lat?: number;
  lon?: number;
  depthKm?: number;
  mag?: number | null;
  place?: string | null;
} & Record<string, unknown>;

export function createFeature(options: FeatureOptions): FeedFeature {
  const { id, lat = -33.2, lon = -70.1, depthKm = 35, ...properties } = options;
  const { mag = 4.6, place = '35 km S of Example, Chile' } = properties;
  return {
    type: 'Feature',
    id,
    properties: {
      updated: properties.time,
      url: `https://earthquake.usgs.gov/earthquakes/eventpage/${id}`,
      felt: null,
      mmi: null,
      alert: null,
      status: 'reviewed',
      tsunami: 0,
      sig: 326,
      ids: `,${id},`,
      magType: 'mb',
      type: 'earthquake',
      title: `M ${mag} - ${place}`,
      ...properties,
      mag,
      place,
    },
    geometry: { type: 'Point', coordinates: [lon, lat, depthKm] },
  };
}

export function createFeedText(features: unknown[], generated: number): string {
  return JSON.stringify({ type: 'FeatureCollection', metadata: { generated }, features });
}

/** Throws when the app's parser rejects `text`. */
export function parseCapture(text: string, fileName: string): Capture {
  const parsed = parseFeed(text);
  if (!parsed.ok)
    throw new Error(`${fileName} is not a usable USGS GeoJSON feed (${parsed.failure.kind})`);
  const { generatedAt, quakes } = parsed.value;
  const features: (FeedFeature | null)[] = JSON.parse(text).features;
  return {
    metadata: { generated: generatedAt ?? quakes.at(0)?.time ?? 0 },
    features: features.filter(
      (feature): feature is FeedFeature => typeof feature?.properties?.time === 'number',
    ),
  };
}

/** Returns the capture's features as if it had been generated at `now`. */
export function shiftCapture({ metadata, features }: Capture, now: number): FeedFeature[] {
  const offsetMs = now - metadata.generated;
  return features.map((feature) => {
    const { time, updated } = feature.properties;
    const properties = {
      ...feature.properties,
      time: time + offsetMs,
      updated: updated + offsetMs,
    };
    return { ...feature, properties };
  });
}
