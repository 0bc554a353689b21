import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@components/ui/IconButton';
import { SPACING } from '@lib/brand/metrics';
import { MAX_ZOOM, MIN_ZOOM } from '@lib/map/camera';
import type { Scope } from '@lib/storage/schemas';

import { LegendDialog } from './LegendDialog';

type Props = { scope: Scope; zoom: number; onZoom(delta: number): void; onRecenter(): void };

export function MapButtons({ scope, zoom, onZoom, onRecenter }: Props) {
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  return (
    <View style={styles.buttons}>
      {scope !== 'world' && (
        <IconButton
          label="Re-centre the map"
          icon={scope === 'near' ? 'my-location' : 'center-focus-strong'}
          variant="location"
          onPress={onRecenter}
        />
      )}
      <IconButton
        label="Map legend"
        icon="info-outline"
        variant="floating"
        onPress={() => setIsLegendOpen(true)}
      />
      <IconButton
        label="Zoom out"
        icon="remove"
        variant="floating"
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(-1)}
      />
      <IconButton
        label="Zoom in"
        icon="add"
        variant="floating"
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(1)}
      />
      {isLegendOpen && <LegendDialog onDismiss={() => setIsLegendOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The left corner stays free for the map provider's logo.
  buttons: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
