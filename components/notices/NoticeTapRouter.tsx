import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useFeed } from '@contexts/FeedContext';
import { usePosition } from '@contexts/PositionContext';
import { useServices } from '@contexts/ServicesContext';
import { useOpenQuake } from '@hooks/useOpenQuake';
import { useStackNavigation } from '@hooks/useStackNavigation';
import type { NoticePayload } from '@lib/notices/noticePayload';

/** Mount only once navigation is ready: subscribing delivers the tap that launched the app. */
export function NoticeTapRouter() {
  const { notices } = useServices();
  const navigation = useStackNavigation();
  const openQuake = useOpenQuake();
  const { selectScope } = usePosition();
  const { refreshFeed } = useFeed();

  const handleTap = useEffectEvent((payload: NoticePayload) => {
    void refreshFeed();
    if (payload.kind === 'quake') {
      openQuake(payload.quake, payload.fetchedAt);
    } else {
      selectScope('watch');
      navigation.dispatch(StackActions.popTo('Main'));
    }
  });

  useEffect(() => notices.subscribeToTaps((payload) => handleTap(payload)), [notices]);
  return null;
}
