import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { ActionBar } from '@components/ui/ActionBar';
import { AppText } from '@components/ui/AppText';
import { ButtonRow } from '@components/ui/ButtonRow';
import { IconButton } from '@components/ui/IconButton';
import { Page, PageContent } from '@components/ui/Page';
import { PageHeader } from '@components/ui/PageHeader';
import { useAppearance } from '@contexts/AppearanceContext';
import type { RouteParams } from '@lib/routes';

import { EpicenterMap } from './quakeDetail/EpicenterMap';
import { FactCard } from './quakeDetail/FactCard';
import { HeroCard } from './quakeDetail/HeroCard';
import { NearbyActivityCard } from './quakeDetail/NearbyActivityCard';
import { useQuakeDetail } from './quakeDetail/useQuakeDetail';

export function QuakeDetailScreen({ route }: NativeStackScreenProps<RouteParams, 'QuakeDetail'>) {
  const { quake, isMissingFromFeed, facts, actions, shareQuake } = useQuakeDetail(
    route.params.quakeId,
  );
  // With large text, a pinned bar of three buttons would take half of a small screen.
  const { isLargeText } = useAppearance();
  return (
    <Page testID="quake-detail">
      <PageHeader title="Event" dismissButton="back">
        <IconButton label="Share event" icon="share" onPress={shareQuake} />
      </PageHeader>
      <PageContent>
        <EpicenterMap quake={quake} />
        <HeroCard quake={quake} isMissingFromFeed={isMissingFromFeed} />
        {isLargeText && <ButtonRow actions={actions} />}
        <FactCard title="Shaking and impact" facts={facts.impact} />
        <FactCard title="When and where" facts={facts.origin} />
        <NearbyActivityCard quake={quake} />
        <FactCard title="About this record" facts={facts.record} />
        <AppText variant="caption" tone="muted">
          Source: U.S. Geological Survey. Past event, not a warning.
        </AppText>
      </PageContent>
      {!isLargeText && <ActionBar actions={actions} />}
    </Page>
  );
}
