import { getWrappedDistanceX } from '@lib/geo/mercator';
import type { Viewport } from '@lib/map/camera';

import { GRID_MASK, GRID_SIZE, type ProjectedQuakes } from './projectQuakes';

/** Filters each list of event indexes. */
export function filterByViewport(
  { xs, ys }: ProjectedQuakes,
  lists: number[][],
  viewport: Viewport,
): number[][] {
  const top = Math.floor(viewport.top * GRID_SIZE);
  const bottom = Math.ceil(viewport.bottom * GRID_SIZE);
  const left = Math.floor((viewport.centerX - viewport.halfWidth) * GRID_SIZE);
  const width = Math.ceil(2 * viewport.halfWidth * GRID_SIZE);

  return lists.map((eventIndexes) => {
    const visible: number[] = [];
    for (let index = 0; index < eventIndexes.length; index++) {
      const eventIndex = eventIndexes[index];
      const y = ys[eventIndex];
      if (y >= top && y <= bottom && ((xs[eventIndex] - left) & GRID_MASK) <= width) {
        visible.push(eventIndex);
      }
    }
    return visible;
  });
}

export function expandViewport(
  { centerX, halfWidth, top, bottom }: Viewport,
  margin: number,
): Viewport {
  return { centerX, halfWidth: halfWidth + margin, top: top - margin, bottom: bottom + margin };
}

/**
 * Returns a function that filters the magnitude buckets by a viewport. It keeps the events within
 * one view height of the last full scan, so that a pan or a zoom scans only those.
 */
export function createViewportQuery(
  projected: ProjectedQuakes,
): (viewport: Viewport) => number[][] {
  let scanned: { region: Viewport; buckets: number[][] } | null = null;
  return (viewport) => {
    if (!scanned || !containsViewport(scanned.region, viewport)) {
      const region = expandViewport(viewport, viewport.bottom - viewport.top);
      scanned = {
        region,
        buckets: filterByViewport(projected, projected.magnitudeBuckets, region),
      };
    }
    return filterByViewport(projected, scanned.buckets, viewport);
  };
}

function containsViewport(outer: Viewport, inner: Viewport): boolean {
  const reachX = getWrappedDistanceX(outer.centerX, inner.centerX) + inner.halfWidth;
  return inner.top >= outer.top && inner.bottom <= outer.bottom && reachX <= outer.halfWidth;
}
