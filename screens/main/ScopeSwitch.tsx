import { View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { getFloatingStyle } from '@components/ui/surfaceStyles';
import { TouchTarget } from '@components/ui/TouchTarget';
import { usePosition } from '@contexts/PositionContext';
import { createStylesHook } from '@hooks/createStylesHook';
import { useStackNavigation } from '@hooks/useStackNavigation';
import { useWatchArea } from '@hooks/useWatchArea';
import { RADII } from '@lib/brand/metrics';
import { SCOPE_LABELS } from '@lib/format/labels';
import { type Scope, SCOPES } from '@lib/storage/schemas';

export function ScopeSwitch({ scope: currentScope }: { scope: Scope }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const area = useWatchArea();
  const { selectScope } = usePosition();

  function handlePress(scope: Scope) {
    if (scope === 'watch' && !area) navigation.navigate('WatchEditor');
    else selectScope(scope);
  }

  return (
    <View role="radiogroup" aria-label="Scope" style={styles.track}>
      {SCOPES.map((scope) => (
        <TouchTarget
          key={scope}
          role="radio"
          label={SCOPE_LABELS[scope]}
          aria-checked={scope === currentScope}
          onPress={() => handlePress(scope)}
          style={styles.segment}
        >
          <View style={[styles.thumb, scope === currentScope && styles.selectedThumb]}>
            <AppText
              variant="label"
              tone={scope === currentScope ? 'background' : 'text'}
              style={styles.label}
            >
              {SCOPE_LABELS[scope]}
            </AppText>
          </View>
        </TouchTarget>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { ...getFloatingStyle(colors), flexDirection: 'row', borderRadius: RADII.row },
  segment: { flex: 1, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.button },
  selectedThumb: { backgroundColor: colors.text },
  label: { textAlign: 'center' },
}));
