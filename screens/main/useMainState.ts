import { useServices } from '@contexts/ServicesContext';
import { useIsTablet } from '@hooks/useIsTablet';

import { useScopeResults } from './useScopeResults';
import { useSelectedQuake } from './useSelectedQuake';
import { useSheetState } from './useSheetState';

export function useMainState() {
  const { MapSurface } = useServices();
  const isTablet = useIsTablet();
  const results = useScopeResults();
  const selected = useSelectedQuake(results);
  const sheet = useSheetState();
  return { MapSurface, isTablet, results, selected, sheet };
}
