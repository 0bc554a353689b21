import { View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { TouchTarget } from '@components/ui/TouchTarget';
import { useStackNavigation } from '@hooks/useStackNavigation';

import type { ScopeResults } from '../useScopeResults';
import { useListStyles } from './styles';

export function ListOptions({ results }: { results: ScopeResults }) {
  const styles = useListStyles();
  const navigation = useStackNavigation();
  const { area, isStrongestFirst, setIsStrongestFirst } = results;
  return (
    <View style={styles.options}>
      {area && (
        <TouchTarget
          label="Edit"
          accessibilityHint="Changes the watch area"
          onPress={() => navigation.navigate('WatchEditor')}
        >
          <View style={styles.option}>
            <AppText variant="captionStrong">Edit</AppText>
          </View>
        </TouchTarget>
      )}
      <TouchTarget
        role="switch"
        label="Strongest first"
        aria-checked={isStrongestFirst}
        onPress={() => setIsStrongestFirst(!isStrongestFirst)}
      >
        <View style={[styles.option, isStrongestFirst && styles.activeOption]}>
          <AppText variant="captionStrong" tone={isStrongestFirst ? 'background' : 'text'}>
            Strongest first
          </AppText>
        </View>
      </TouchTarget>
    </View>
  );
}
