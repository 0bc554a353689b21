import { Banner } from '@components/ui/Banner';
import { usePosition } from '@contexts/PositionContext';
import { useServices } from '@contexts/ServicesContext';
import { reportRejection } from '@hooks/messages';
import type { LocationFailure } from '@lib/services';

const FAILURE_DETAILS: Record<LocationFailure, string> = {
  denied: 'Faultlight has no location permission.',
  'services-off': 'Location services are off on this device.',
  timeout: 'No position was found within 15 seconds.',
  unavailable: 'This device couldn’t find its position.',
};

export function LocationBanner() {
  const { links } = useServices();
  const { failure, dismissFailure } = usePosition();
  if (!failure) return null;

  function openSettings() {
    const request =
      failure === 'services-off' ? links.openLocationServices() : links.openSystemSettings();
    reportRejection(request, 'Couldn’t open system settings.');
  }

  return (
    <Banner
      icon="location-off"
      title="Location off — showing world"
      detail={FAILURE_DETAILS[failure]}
      action={{ label: 'Open settings', onPress: openSettings }}
      onDismiss={dismissFailure}
    />
  );
}
