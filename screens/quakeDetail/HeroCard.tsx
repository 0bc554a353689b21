import { View } from 'react-native';

import { MagnitudeTile } from '@components/quake/MagnitudeTile';
import { QuakePills } from '@components/quake/QuakePills';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { useAppearance } from '@contexts/AppearanceContext';
import { useNow } from '@contexts/ClockContext';
import { useSettings } from '@hooks/useSettings';
import { formatRelativeTime } from '@lib/format/dateTime';
import { formatFilter } from '@lib/format/labels';
import { formatTitle } from '@lib/format/quakeText';
import type { Quake } from '@lib/quake/quake';

import { detailStyles } from './styles';

export function HeroCard({
  quake,
  isMissingFromFeed,
}: {
  quake: Quake;
  isMissingFromFeed: boolean;
}) {
  const settings = useSettings();
  const { isLargeText } = useAppearance();
  const now = useNow();
  return (
    <Card>
      <View style={isLargeText ? detailStyles.stackedHero : detailStyles.hero}>
        <MagnitudeTile mag={quake.mag} size="hero" />
        <View style={detailStyles.heroTexts}>
          <AppText variant="title" role="heading" selectable>
            {formatTitle(quake, settings.units)}
          </AppText>
          <View style={detailStyles.heroMeta}>
            <QuakePills quake={quake} />
            <AppText variant="secondary" tone="muted">
              {formatRelativeTime(quake.time, now)}
            </AppText>
          </View>
        </View>
      </View>
      {isMissingFromFeed && (
        <AppText variant="caption" tone="muted">
          This event isn’t in the {formatFilter(settings)} list, so these are its last known
          details.
        </AppText>
      )}
    </Card>
  );
}
