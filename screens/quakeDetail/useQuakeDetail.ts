import type { ButtonAction } from '@components/ui/ButtonRow';
import { useSelection } from '@contexts/SelectionContext';
import { useServices } from '@contexts/ServicesContext';
import { reportRejection } from '@hooks/messages';
import { useSettings } from '@hooks/useSettings';
import { useStackNavigation } from '@hooks/useStackNavigation';
import { useTrackedQuake } from '@hooks/useTrackedQuake';
import { formatShareText } from '@lib/format/quakeText';
import { getReportUrl } from '@lib/quake/reportUrl';

import { useQuakeFacts } from './useQuakeFacts';

export function useQuakeDetail(quakeId: string) {
  const navigation = useStackNavigation();
  const { sharing, links, MapSurface } = useServices();
  const { units } = useSettings();
  const { openedRecords, setSelection } = useSelection();
  const { quake, isMissingFromFeed } = useTrackedQuake(openedRecords.get(quakeId) ?? null);
  if (!quake) throw new Error(`quakeId ${quakeId} was not opened through useOpenQuake`);
  const facts = useQuakeFacts(quake);

  const showOnMap = () => {
    setSelection({ quake });
    navigation.popTo('Main');
  };

  const shareQuake = () =>
    reportRejection(
      sharing.shareText(formatShareText(quake, units)),
      'Couldn’t open the share sheet.',
    );
  const openReport = () =>
    reportRejection(links.openUrl(getReportUrl(quake)), 'Couldn’t open a browser.');

  const actions: (ButtonAction | null)[] = [
    MapSurface && { label: 'Show on map', icon: 'map', onPress: showOnMap },
    { label: 'Share', icon: 'share', onPress: shareQuake },
    { label: 'Open official report', icon: 'open-in-new', variant: 'primary', onPress: openReport },
  ];
  return { quake, isMissingFromFeed, facts, actions, shareQuake };
}
