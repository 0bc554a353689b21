import { View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { IconButton } from '@components/ui/IconButton';
import { getFloatingStyle } from '@components/ui/surfaceStyles';
import { TouchTarget } from '@components/ui/TouchTarget';
import { createStylesHook } from '@hooks/createStylesHook';
import { useSettings } from '@hooks/useSettings';
import { useStackNavigation } from '@hooks/useStackNavigation';
import { RADII, SPACING } from '@lib/brand/metrics';
import { formatFilter } from '@lib/format/labels';
import type { Scope } from '@lib/storage/schemas';

import { ScopeSwitch } from './ScopeSwitch';

export function MainControls({ scope, isSingleRow }: { scope: Scope; isSingleRow?: boolean }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const filterText = formatFilter(useSettings());
  return (
    <View style={[styles.controls, isSingleRow && styles.singleRow]}>
      <View style={isSingleRow && styles.inlineSwitch}>
        <ScopeSwitch scope={scope} />
      </View>
      <View style={styles.buttons}>
        <TouchTarget
          testID="filter-chip"
          label={`Filters: ${filterText}`}
          onPress={() => navigation.navigate('Filter')}
          style={styles.filterChip}
        >
          <Icon name="tune" size={18} />
          <AppText variant="label">{filterText}</AppText>
        </TouchTarget>
        <IconButton
          label="Settings"
          icon="settings"
          variant="floating"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { gap: SPACING.sm, pointerEvents: 'box-none' },
  singleRow: { flexDirection: 'row' },
  inlineSwitch: { width: 310 },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  filterChip: {
    ...getFloatingStyle(colors),
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
}));
