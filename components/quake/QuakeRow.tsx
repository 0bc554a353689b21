import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon, type IconName } from '@components/ui/Icon';
import { TouchTarget } from '@components/ui/TouchTarget';
import { useAppearance } from '@contexts/AppearanceContext';
import { useNow } from '@contexts/ClockContext';
import { formatRelativeTime } from '@lib/format/dateTime';
import { formatDepth, formatPlace } from '@lib/format/quakeText';
import { describeRow } from '@lib/format/speech';
import { getBand } from '@lib/quake/magnitude';
import type { Quake } from '@lib/quake/quake';
import type { Units } from '@lib/storage/schemas';

import { MagnitudeTile } from './MagnitudeTile';
import { QuakePills } from './QuakePills';
import { useRowStyles } from './rowStyles';

type Props = {
  quake: Quake;
  /** Distance and direction from the scope's origin, such as "84 km ESE". */
  offset: string | null;
  units: Units;
  isSelected: boolean;
  onPress(quake: Quake): void;
};

export const QuakeRow = memo(function QuakeRow({
  quake,
  offset,
  units,
  isSelected,
  onPress,
}: Props) {
  const styles = useRowStyles();
  const { colors, isLargeText } = useAppearance();
  const now = useNow();
  const edgeStyle = { borderLeftColor: colors.band[getBand(quake.mag)] };
  return (
    <TouchTarget
      testID={`quake-row-${quake.id}`}
      label={describeRow(quake, offset, units, now)}
      accessibilityState={{ selected: isSelected }}
      aria-current={isSelected}
      onPress={() => onPress(quake)}
      style={[styles.row, isLargeText && styles.stacked, isSelected && styles.selected, edgeStyle]}
    >
      <MagnitudeTile mag={quake.mag} />
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <AppText variant="heading" numberOfLines={isLargeText ? undefined : 2}>
          {formatPlace(quake.place, units)}
        </AppText>
        <QuakePills quake={quake} />
        <View style={styles.facts}>
          <RowFact icon="schedule" text={formatRelativeTime(quake.time, now)} />
          {quake.depthKm !== null && (
            <RowFact icon="vertical-align-bottom" text={formatDepth(quake.depthKm, units)} />
          )}
          {offset !== null && <RowFact icon="near-me" text={offset} />}
        </View>
      </View>
      {!isLargeText && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" tone="muted" />
        </View>
      )}
    </TouchTarget>
  );
});

function RowFact({ icon, text }: { icon: IconName; text: string }) {
  const styles = useRowStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={13} tone="muted" />
      <AppText variant="caption" tone="muted">
        {text}
      </AppText>
    </View>
  );
}
