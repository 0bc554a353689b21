import { Divider } from '@rneui/themed';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { TouchTarget } from '@components/ui/TouchTarget';
import { useNow } from '@contexts/ClockContext';
import { useFeed } from '@contexts/FeedContext';
import { useOpenQuake } from '@hooks/useOpenQuake';
import { useSettings } from '@hooks/useSettings';
import { formatRelativeTime } from '@lib/format/dateTime';
import { formatFilter } from '@lib/format/labels';
import { formatTitle } from '@lib/format/quakeText';
import { describeQuake } from '@lib/format/speech';
import { getTimeRange } from '@lib/insights/feedSummary';
import { describeNearbyActivity, getNearbyActivity } from '@lib/insights/nearbyActivity';
import type { Quake } from '@lib/quake/quake';

import { NearbyChart } from './NearbyChart';
import { detailStyles } from './styles';

export function NearbyActivityCard({ quake }: { quake: Quake }) {
  const { filter, snapshot } = useFeed();
  const { units } = useSettings();
  const activity = useMemo(() => {
    if (!snapshot) return null;
    const { start, end } = getTimeRange(snapshot.quakes, filter.timeframe, snapshot.generatedAt);
    // An event opened from a notice can lie outside the loaded timeframe.
    const range = { start: Math.min(start, quake.time), end: Math.max(end, quake.time) };
    return { ...getNearbyActivity(quake, snapshot.quakes), range };
  }, [quake, snapshot, filter]);
  if (!activity) return null;

  return (
    <Card title="Nearby activity" testID="nearby-activity">
      <AppText variant="secondary">{describeNearbyActivity(activity, units)}</AppText>
      {activity.strongestOther && (
        <>
          <NearbyChart quake={quake} others={activity.others} range={activity.range} />
          <Divider />
          <StrongestOtherLink quake={activity.strongestOther} />
          <Divider />
        </>
      )}
      <AppText variant="caption" tone="muted">
        Based on the loaded events: {formatFilter(filter)}.
      </AppText>
    </Card>
  );
}

function StrongestOtherLink({ quake }: { quake: Quake }) {
  const { units } = useSettings();
  const openQuake = useOpenQuake();
  const now = useNow();
  return (
    <TouchTarget
      label={`Strongest other event: ${describeQuake(quake, units)}`}
      onPress={() => openQuake(quake)}
      style={detailStyles.link}
    >
      <View style={detailStyles.linkTexts}>
        <AppText variant="caption" tone="muted">
          Strongest other event · {formatRelativeTime(quake.time, now)}
        </AppText>
        <AppText variant="label">{formatTitle(quake, units)}</AppText>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </TouchTarget>
  );
}
