import { AppText } from '@components/ui/AppText';
import { useAppearance } from '@contexts/AppearanceContext';
import type { Band } from '@lib/quake/magnitude';

/** A magnitude on its band's colour. It does not scale, because a marker has a fixed size. */
export function MarkerText({ band, text }: { band: Band; text: string }) {
  const { colors } = useAppearance();
  return (
    <AppText variant="monoSmall" allowFontScaling={false} style={{ color: colors.onBand[band] }}>
      {text}
    </AppText>
  );
}
