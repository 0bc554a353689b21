import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { useAppearance } from '@contexts/AppearanceContext';
import { createStylesHook } from '@hooks/createStylesHook';
import { RADII, SPACING } from '@lib/brand/metrics';
import { formatInteger } from '@lib/format/numbers';
import { formatMagnitudeTag } from '@lib/format/quakeText';
import { getBand } from '@lib/quake/magnitude';

import { getDiscStyle, MarkerFrame, type MarkerHighlights } from './MarkerFrame';
import { MarkerText } from './MarkerText';

export function getGroupDiameter(count: number): number {
  if (count < 10) return 36;
  if (count < 100) return 42;
  return count < 1000 ? 48 : 56;
}

type Props = MarkerHighlights & { count: number; maxMag: number | null };

export const GroupMarker = memo(function GroupMarker({ count, maxMag, ...highlights }: Props) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const band = getBand(maxMag);
  const diameter = getGroupDiameter(count);
  return (
    <MarkerFrame diameter={diameter} band={band} {...highlights}>
      <View
        testID="group-ring"
        style={[getDiscStyle(diameter), styles.disc, { borderColor: colors.band[band] }]}
      >
        <AppText variant={count < 10_000 ? 'label' : 'captionStrong'} allowFontScaling={false}>
          {formatInteger(count)}
        </AppText>
      </View>
      <View style={[styles.tag, { backgroundColor: colors.band[band] }]}>
        <MarkerText band={band} text={formatMagnitudeTag(maxMag)} />
      </View>
    </MarkerFrame>
  );
});

const useStyles = createStylesHook((colors) => ({
  disc: { borderWidth: 3, backgroundColor: colors.raised },
  tag: { position: 'absolute', bottom: 0, paddingHorizontal: SPACING.xs, borderRadius: RADII.pill },
}));
