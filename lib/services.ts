import type { FeedSource } from './feed/types';
import type { LatLon } from './geo/coordinates';
import type { MapSurface } from './map/mapSurface';
import type { NoticeService } from './notices/noticeService';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { Clock } from './time';

export type LocationFailure = 'denied' | 'services-off' | 'timeout' | 'unavailable';
export type LocationResult =
  { ok: true; position: LatLon } | { ok: false; failure: LocationFailure };

export type LocationService = {
  /** Shows the permission prompt only when `canPrompt` is true. Never rejects. */
  getPosition(options: { canPrompt: boolean }): Promise<LocationResult>;
};

export type SharingService = { shareText(text: string): Promise<void> };

export type LinkService = {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Opens the device-wide location switch, where the platform allows it. */
  openLocationServices(): Promise<void>;
};

/** Everything that the app needs from its platform. Each entry point supplies an implementation. */
export type Services = {
  feed: FeedSource;
  /** Null in a build that cannot show a map. */
  MapSurface: MapSurface | null;
  notices: NoticeService;
  location: LocationService;
  sharing: SharingService;
  links: LinkService;
  storage: KeyValueStorage;
  clock: Clock;
  display: { getFontScale(): number };
};
