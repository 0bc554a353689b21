import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page, pageStyles } from '@components/ui/Page';
import { PageHeader } from '@components/ui/PageHeader';
import { useIsTablet } from '@hooks/useIsTablet';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { SPACING } from '@lib/brand/metrics';

import { AreaFields } from './watchEditor/AreaFields';
import { AreaMap } from './watchEditor/AreaMap';
import { EditorActions } from './watchEditor/EditorActions';
import { RadiusCard } from './watchEditor/RadiusCard';
import { editorStyles } from './watchEditor/styles';
import { useAreaForm } from './watchEditor/useAreaForm';

export function WatchEditorScreen() {
  const { form, circle, isNew, movePin, setRadius } = useAreaForm();
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const [actionBarSize, handleActionBarLayout] = useMeasuredSize();

  return (
    <Page>
      <PageHeader title={isNew ? 'New watch area' : 'Edit watch area'} />
      <View style={editorStyles.body}>
        <View style={isTablet ? editorStyles.sideForm : editorStyles.fullForm}>
          <KeyboardAwareScrollView
            bottomOffset={(actionBarSize?.height ?? 0) + SPACING.xxxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={pageStyles.content}
          >
            {!isTablet && (
              <AreaMap circle={circle} onMovePin={movePin} style={editorStyles.inlineMap} />
            )}
            <RadiusCard circle={circle} onChange={setRadius} />
            <AreaFields control={form.control} />
          </KeyboardAwareScrollView>
        </View>
        {isTablet && <AreaMap circle={circle} onMovePin={movePin} style={editorStyles.sideMap} />}
      </View>
      <KeyboardStickyView offset={{ opened: insets.bottom }} onLayout={handleActionBarLayout}>
        <EditorActions form={form} />
      </KeyboardStickyView>
    </Page>
  );
}
