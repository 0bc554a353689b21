import Slider from '@react-native-community/slider';
import { useMemo } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { useAppearance } from '@contexts/AppearanceContext';
import { useFeed } from '@contexts/FeedContext';
import { useSettings } from '@hooks/useSettings';
import { formatDistance } from '@lib/format/distance';
import { formatFilter } from '@lib/format/labels';
import { formatCount, formatInteger } from '@lib/format/numbers';
import { expandAbbreviations } from '@lib/format/speech';
import type { Circle } from '@lib/geo/sphere';
import { filterByCircle } from '@lib/scope/scopeQuakes';
import { RADIUS_KM } from '@lib/watch/radius';

import { editorStyles } from './styles';

export function RadiusCard({
  circle,
  onChange,
}: {
  circle: Circle;
  onChange(radiusKm: number): void;
}) {
  const { colors } = useAppearance();
  const { radiusKm } = circle;
  const { min, max, step } = RADIUS_KM;
  const { units } = useSettings();
  const radiusText = formatDistance(radiusKm, units);

  function stepRadius(deltaKm: number) {
    onChange(radiusKm + deltaKm);
    AccessibilityInfo.announceForAccessibility(
      expandAbbreviations(formatDistance(radiusKm + deltaKm, units)),
    );
  }

  return (
    <Card>
      <View style={editorStyles.radiusHeader}>
        <AppText variant="label">Radius</AppText>
        <AppText variant="heading">{radiusText}</AppText>
      </View>
      <View style={editorStyles.sliderRow}>
        <IconButton
          label="Decrease radius"
          icon="remove"
          variant="outlined"
          isDisabled={radiusKm <= min}
          onPress={() => stepRadius(-step)}
        />
        <Slider
          aria-label="Radius"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={radiusKm}
          aria-valuetext={radiusText}
          // The native slider does not translate aria-* props.
          accessibilityLabel="Radius"
          accessibilityValue={{ text: expandAbbreviations(radiusText) }}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={radiusKm}
          onValueChange={onChange}
          minimumTrackTintColor={colors.location}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.location}
          style={editorStyles.slider}
        />
        <IconButton
          label="Increase radius"
          icon="add"
          variant="outlined"
          isDisabled={radiusKm >= max}
          onPress={() => stepRadius(step)}
        />
      </View>
      <InsideCount circle={circle} />
    </Card>
  );
}

function InsideCount({ circle }: { circle: Circle }) {
  const { filter, snapshot } = useFeed();
  const insideCount = useMemo(
    () => filterByCircle(snapshot?.quakes ?? [], circle).length,
    [snapshot, circle],
  );
  return (
    <AppText variant="caption" tone="muted" accessibilityLiveRegion="polite">
      {snapshot
        ? `${formatInteger(insideCount)} of ${formatCount(snapshot.quakes.length, 'loaded event')} inside (${formatFilter(filter)})`
        : 'No events are loaded yet.'}
    </AppText>
  );
}
