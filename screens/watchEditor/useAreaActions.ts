import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { usePosition } from '@contexts/PositionContext';
import { useRuntime, useServices } from '@contexts/ServicesContext';
import { showMessage } from '@hooks/messages';
import { useStackNavigation } from '@hooks/useStackNavigation';
import type { WatchArea } from '@lib/storage/schemas';
import { applyDraft, type WatchAreaDraft } from '@lib/watch/watchArea';

/** The three ways out of the editor: saving, deleting and discarding. */
export function useAreaActions(hasUnsavedChanges: boolean) {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const { watchAreaStore } = useRuntime();
  const { selectScope } = usePosition();
  const [storageError, setStorageError] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isCommitted = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isCommitted.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  async function commitArea(area: WatchArea | null) {
    try {
      await watchAreaStore.saveValue(area);
    } catch {
      const verb = area ? 'save' : 'delete';
      setStorageError(
        `Couldn’t ${verb} the area, so nothing changed. Free some storage and try again.`,
      );
      return;
    }
    isCommitted.current = true;
    selectScope(area ? 'watch' : 'world');
    showMessage(area ? 'Watch area saved' : 'Watch area deleted');
    navigation.goBack();
  }

  return {
    storageError,
    saveArea: (draft: WatchAreaDraft) =>
      commitArea(applyDraft(watchAreaStore.getValue(), draft, clock.getTime())),
    deleteArea: () => commitArea(null),
    /** Set while the user is asked whether to discard the changes. */
    discardChanges: blockedAction && (() => navigation.dispatch(blockedAction)),
    cancelDiscard: () => setBlockedAction(null),
  };
}
