import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { ActionBar } from '@components/ui/ActionBar';
import { IconButton } from '@components/ui/IconButton';
import { Page, PageContent } from '@components/ui/Page';
import { PageHeader } from '@components/ui/PageHeader';
import { AppText } from '@components/ui/AppText';
import type { RouteParams } from '@lib/routes';

import { EpicenterMap } from './quakeDetail/EpicenterMap';
import { FactCard } from './quakeDetail/FactCard';
import { HeroCard } from './quakeDetail/HeroCard';
import { NearbyActivityCard } from './quakeDetail/NearbyActivityCard';
import { useQuakeDetail } from './quakeDetail/useQuakeDetail';

export function QuakeDetailScreen({ route }: NativeStackScreenProps<RouteParams, 'QuakeDetail'>) {
  const { quake, isMissingFromFeed, facts, shareQuake, openReport, showOnMap } = useQuakeDetail(
    route.params.quakeId,
  );
  return (
    <Page testID="quake-detail">
      <PageHeader title="Event" dismissButton="back">
        <IconButton label="Share event" icon="share" onPress={shareQuake} />
      </PageHeader>
      <PageContent>
        <EpicenterMap quake={quake} />
        <HeroCard quake={quake} isMissingFromFeed={isMissingFromFeed} />
        <FactCard title="Shaking and impact" facts={facts.impact} />
        <FactCard title="When and where" facts={facts.origin} />
        <NearbyActivityCard quake={quake} />
        <FactCard title="About this record" facts={facts.record} />
        <AppText variant="caption" tone="muted">
          Source: U.S. Geological Survey. Past event, not a warning.
        </AppText>
      </PageContent>
      <ActionBar
        actions={[
          showOnMap && { label: 'Show on map', icon: 'map', onPress: showOnMap },
          { label: 'Share', icon: 'share', onPress: shareQuake },
          {
            label: 'Open official report',
            icon: 'open-in-new',
            variant: 'primary',
            onPress: openReport,
          },
        ]}
      />
    </Page>
  );
}
