import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIDE_PANE_WIDTH, SPACING } from '@lib/brand/metrics';

import { ListHeader } from './list/ListHeader';
import { QuakeList } from './list/QuakeList';
import { useMainStyles } from './styles';
import type { ScopeResults } from './useScopeResults';
import type { SelectedQuake } from './useSelectedQuake';

type Props = { results: ScopeResults; selected: SelectedQuake | null };

export function ListPane({ results, selected }: Props) {
  const styles = useMainStyles();
  const { top, left } = useSafeAreaInsets();
  const frame = { width: SIDE_PANE_WIDTH + left, paddingLeft: left, paddingTop: top + SPACING.sm };
  return (
    <View style={[styles.pane, frame]}>
      <ListHeader results={results} />
      <QuakeList results={results} selected={selected} selectsOnPress />
    </View>
  );
}
