import type { Quake } from './quake';

const USGS_ORIGIN = 'https://earthquake.usgs.gov';
const USGS_URL_PATTERN = /^https?:\/\/earthquake\.usgs\.gov(\/[\w\-./%#?=&]*)$/;

/** Returns an https URL on the USGS host, whatever `quake.reportUrl` contains. */
export function getReportUrl(quake: Quake): string {
  const path =
    USGS_URL_PATTERN.exec(quake.reportUrl)?.[1] ??
    `/earthquakes/eventpage/${quake.id.replace(/[^\w-]/g, '')}`;
  return USGS_ORIGIN + path;
}
