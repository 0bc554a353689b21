import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { TouchTarget } from '@components/ui/TouchTarget';
import { useAppearance } from '@contexts/AppearanceContext';
import { useNow } from '@contexts/ClockContext';
import { useOpenQuake } from '@hooks/useOpenQuake';
import { useSettings } from '@hooks/useSettings';
import { MIN_TOUCH_SIZE } from '@lib/brand/metrics';
import { formatRelativeTime } from '@lib/format/dateTime';
import { formatDistance, formatOffset } from '@lib/format/distance';
import { formatCount, formatInteger } from '@lib/format/numbers';
import {
  formatEventType,
  formatMagnitudeTag,
  formatRegion,
  joinParts,
} from '@lib/format/quakeText';
import { expandAbbreviations } from '@lib/format/speech';
import type { LatLon } from '@lib/geo/coordinates';
import type { FeedSummary } from '@lib/insights/feedSummary';
import { LOCAL_RADIUS_KM } from '@lib/insights/localActivity';
import type { Quake } from '@lib/quake/quake';

export function RecentCell({ position, quake }: { position: LatLon; quake: Quake | null }) {
  const { units } = useSettings();
  const now = useNow();
  if (!quake) {
    return (
      <Cell
        title="None in past hour"
        caption={`within ${formatDistance(LOCAL_RADIUS_KM, units)}`}
        quake={null}
      />
    );
  }
  return (
    <Cell
      title={`${formatMagnitudeTag(quake.mag)} · ${formatRelativeTime(quake.time, now)}`}
      caption={joinParts([formatEventType(quake), formatOffset(position, quake, units)], ', ')}
      quake={quake}
    />
  );
}

export function TotalsCell({ summary, isCompact }: { summary: FeedSummary; isCompact: boolean }) {
  const { units } = useSettings();
  const { eventCount, strongest } = summary;
  const title = isCompact
    ? `${formatInteger(eventCount)} worldwide`
    : formatCount(eventCount, 'event');
  if (!strongest) return <Cell title={title} caption="No magnitudes yet" quake={null} />;

  const region = isCompact ? null : formatRegion(strongest.place, units);
  const caption = joinParts([`Strongest ${formatMagnitudeTag(strongest.mag)}`, region], ' · ');
  return <Cell title={title} caption={caption} quake={strongest} />;
}

/** Opens `quake`, if there is one. */
function Cell({ title, caption, quake }: { title: string; caption: string; quake: Quake | null }) {
  const { isLargeText } = useAppearance();
  const openQuake = useOpenQuake();
  const content = (
    <>
      <AppText variant="label">{title}</AppText>
      <View style={styles.caption}>
        <AppText variant="caption" tone="muted" numberOfLines={isLargeText ? undefined : 2}>
          {caption}
        </AppText>
        {quake && <Icon name="chevron-right" size={14} tone="muted" />}
      </View>
    </>
  );
  if (!quake)
    return (
      <View accessible style={styles.cell}>
        {content}
      </View>
    );
  return (
    <TouchTarget
      label={expandAbbreviations(`${title}. ${caption}`)}
      onPress={() => openQuake(quake)}
      style={styles.cell}
    >
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  cell: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  caption: { flexDirection: 'row', alignItems: 'center' },
});
