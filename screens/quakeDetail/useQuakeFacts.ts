import { usePosition } from '@contexts/PositionContext';
import { useServices } from '@contexts/ServicesContext';
import { useSettings } from '@hooks/useSettings';
import { useWatchArea } from '@hooks/useWatchArea';
import { getImpactFacts } from '@lib/insights/impactFacts';
import {
  getDistanceFacts,
  getLocationFacts,
  getRecordFacts,
  getTimeFacts,
} from '@lib/insights/quakeFacts';
import type { Quake } from '@lib/quake/quake';

export function useQuakeFacts(quake: Quake) {
  const { units } = useSettings();
  const { position } = usePosition();
  const area = useWatchArea();
  const uses24Hour = useServices().clock.uses24HourFormat();
  return {
    impact: getImpactFacts(quake),
    origin: [
      ...getTimeFacts(quake, uses24Hour),
      ...getDistanceFacts(quake, position, area, units),
      ...getLocationFacts(quake, units),
    ],
    record: getRecordFacts(quake, uses24Hour),
  };
}
