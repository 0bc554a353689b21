import { useEffect, useState } from 'react';
import { Pressable, Text } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Dialog } from '@components/ui/Dialog';
import { createStylesHook } from '@hooks/createStylesHook';
import { RADII, SPACING } from '@lib/brand/metrics';
import { TEXT_VARIANTS } from '@lib/brand/typography';

import type { DataSource, PreviewEnvironment } from '../previewEnvironment';
import { STATUS_BAR_HEIGHT } from '../PreviewFrame';
import { subscribeToSystemSheets, type SystemSheet } from '../systemSheet';
import { NoticeSection } from './NoticeSection';
import { SimulationSection } from './SimulationSection';
import { SourceSection } from './SourceSection';

type Props = { environment: PreviewEnvironment; onSourceChange(source: DataSource): void };

export function DevTools({ environment, onSourceChange }: Props) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  return (
    <>
      <Pressable role="button" onPress={() => setIsOpen(true)} style={styles.tag}>
        {/* The font size is inline, which exempts it from the simulated text scale. */}
        <Text style={[styles.tagText, { ...TEXT_VARIANTS.captionStrong }]}>
          {environment.sourceKind === 'live' ? 'Live data' : 'Sample data'}
        </Text>
      </Pressable>
      {isOpen && (
        <Dialog
          title="Dev panel"
          actions={[{ label: 'Close', onPress: closePanel }]}
          onDismiss={closePanel}
        >
          <SourceSection sourceKind={environment.sourceKind} onSourceChange={onSourceChange} />
          <NoticeSection environment={environment} onNoticeTap={closePanel} />
          <SimulationSection />
        </Dialog>
      )}
      <SystemSheetDialog />
    </>
  );
}

function SystemSheetDialog() {
  const [sheet, setSheet] = useState<SystemSheet | null>(null);
  useEffect(() => subscribeToSystemSheets(setSheet), []);
  if (!sheet) return null;
  const closeSheet = () => setSheet(null);
  return (
    <Dialog
      title={sheet.title}
      actions={[{ label: 'Close', onPress: closeSheet }]}
      onDismiss={closeSheet}
    >
      <AppText variant="secondary" selectable>
        {sheet.text}
      </AppText>
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    justifyContent: 'center',
    height: STATUS_BAR_HEIGHT - 2,
    paddingHorizontal: SPACING.md,
    borderBottomLeftRadius: RADII.button,
    borderBottomRightRadius: RADII.button,
    backgroundColor: colors.muted,
  },
  tagText: { color: colors.background },
}));
