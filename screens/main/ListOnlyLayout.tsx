import { View } from 'react-native';

import { Banner } from '@components/ui/Banner';
import { Page } from '@components/ui/Page';

import { ListHeader } from './list/ListHeader';
import { QuakeList } from './list/QuakeList';
import { LocationBanner } from './LocationBanner';
import { MainControls } from './MainControls';
import { useMainStyles } from './styles';
import type { ScopeResults } from './useScopeResults';

/** Main in an Android build that has no Google Maps key. */
export function ListOnlyLayout({ results }: { results: ScopeResults }) {
  const styles = useMainStyles();
  return (
    <Page>
      <View style={styles.listOnlyControls}>
        <MainControls scope={results.scope} />
        <Banner icon="map" title="The map isn’t available in this build" />
        <LocationBanner />
      </View>
      <ListHeader results={results} />
      <QuakeList results={results} selected={null} />
    </Page>
  );
}
