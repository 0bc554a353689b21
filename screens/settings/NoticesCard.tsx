import { Divider } from '@rneui/themed';

import { AppButton } from '@components/ui/AppButton';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { ErrorText } from '@components/ui/ErrorText';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useClockTimeFormatter } from '@hooks/useClockTimeFormatter';
import { useSettings } from '@hooks/useSettings';
import { useStackNavigation } from '@hooks/useStackNavigation';
import { useWatchArea } from '@hooks/useWatchArea';
import { formatDistance } from '@lib/format/distance';
import { formatMagnitude } from '@lib/format/quakeText';
import type { MinimumMagnitude } from '@lib/quake/magnitude';

import { useNoticeSettings } from './useNoticeSettings';

const MIN_MAG_OPTIONS: MinimumMagnitude[] = ['any', 1, 2.5, 3.5, 4.5, 5, 6, 7];

export function NoticesCard() {
  const { isOn, isDenied, minMag, lastCheckedAt, setIsOn, setMinMag, openSystemSettings } =
    useNoticeSettings();
  const formatTime = useClockTimeFormatter();
  return (
    <Card title="Notifications">
      <SwitchRow label="Notices of new events" isOn={isOn} onChange={setIsOn} />
      {isDenied && (
        <>
          <ErrorText message="Notices are off because Faultlight doesn’t have permission to show them. Allow notifications in system settings, then turn notices on here." />
          <AppButton label="Open system settings" onPress={openSystemSettings} />
        </>
      )}
      <AppText variant="secondary" tone="muted">
        Your device decides when checks run, so they may come late or not at all.
      </AppText>
      {isOn && (
        <>
          <AppText variant="secondary">
            Last check: {lastCheckedAt === null ? 'none yet' : formatTime(lastCheckedAt)}
          </AppText>
          <Divider />
          <AppText variant="label">Minimum magnitude</AppText>
          <ChoiceGroup
            label="Minimum magnitude"
            values={MIN_MAG_OPTIONS}
            selected={minMag}
            formatValue={(value) => (value === 'any' ? 'Any' : `${formatMagnitude(value)}+`)}
            onSelect={setMinMag}
          />
        </>
      )}
      <Divider />
      <WatchAreaSummary />
    </Card>
  );
}

function WatchAreaSummary() {
  const navigation = useStackNavigation();
  const { units } = useSettings();
  const area = useWatchArea();
  return (
    <>
      <AppText variant="secondary">
        {area
          ? `Checks cover ${area.name}, a radius of ${formatDistance(area.radiusKm, units)}.`
          : 'Checks need a watch area, and you have none yet.'}
      </AppText>
      <AppButton
        label={area ? 'Edit watch area' : 'Create a watch area'}
        onPress={() => navigation.navigate('WatchEditor')}
      />
    </>
  );
}
