import Svg, { Path, Rect } from 'react-native-svg';

import { useAppearance } from '@contexts/AppearanceContext';
import { LOGO_SHAPES } from '@lib/brand/logo';

export function Logo({ size }: { size: number }) {
  const { colors } = useAppearance();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={22} fill={colors.brand} />
      {LOGO_SHAPES.map(({ path, color }) => (
        <Path key={path} d={path} fill={color} />
      ))}
    </Svg>
  );
}
