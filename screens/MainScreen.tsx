import { View } from 'react-native';

import { ListOnlyLayout } from './main/ListOnlyLayout';
import { ListPane } from './main/ListPane';
import { MainMap } from './main/map/MainMap';
import { ResultsSheet } from './main/sheet/ResultsSheet';
import { useMainStyles } from './main/styles';
import { useMainState } from './main/useMainState';

export function MainScreen() {
  const styles = useMainStyles();
  const { MapSurface, isTablet, results, selected, sheet } = useMainState();

  if (!MapSurface) return <ListOnlyLayout results={results} />;

  // MainMap keeps its position in the tree across layouts, so rotating does not remount the map.
  return (
    <View style={styles.screen}>
      {isTablet && <ListPane results={results} selected={selected} />}
      <MainMap
        MapSurface={MapSurface}
        results={results}
        selected={selected}
        sheet={isTablet ? null : sheet}
      />
      {!isTablet && <ResultsSheet results={results} selected={selected} sheet={sheet} />}
    </View>
  );
}
