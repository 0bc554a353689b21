import { useState } from 'react';

import { AppText } from '@components/ui/AppText';
import { ButtonRow } from '@components/ui/ButtonRow';
import { Card } from '@components/ui/Card';
import { TouchTarget } from '@components/ui/TouchTarget';
import { useRuntime } from '@contexts/ServicesContext';
import { useSettings } from '@hooks/useSettings';
import { useWatchArea } from '@hooks/useWatchArea';
import { formatCount } from '@lib/format/numbers';
import { getDestination } from '@lib/geo/sphere';
import { getNotifyMinMag } from '@lib/notices/noticeSettings';
import type { Settings, WatchArea } from '@lib/storage/schemas';
import { getAreaCircle } from '@lib/watch/watchArea';

import { createFeature } from '../../test/fakes/features';
import { previewClock } from '../browserServices';
import type { PreviewEnvironment } from '../previewEnvironment';
import { skipFetchInterval } from '../simulation';

const SIMULATED_MAGNITUDE = 5.2;

type Props = { environment: PreviewEnvironment; onNoticeTap(): void };

export function NoticeSection({ environment: { fakeFeed, fakeNotices }, onNoticeTap }: Props) {
  const { runNoticeCheck } = useRuntime();
  const settings = useSettings();
  const area = useWatchArea();
  const [status, setStatus] = useState('');
  const [recorded, setRecorded] = useState([...fakeNotices.recorded]);

  function addEvent() {
    if (!fakeFeed || !area)
      return setStatus('Adding an event needs the sample feed and a watch area.');
    fakeFeed.features.unshift(createEventInArea(area, settings));
    return setStatus(`Added an event inside ${area.name}.`);
  }

  async function runCheck() {
    skipFetchInterval();
    if (!fakeNotices.isScheduled)
      return setStatus('No check is scheduled: turn notices on and save a watch area.');
    const result = await runNoticeCheck();
    setRecorded([...fakeNotices.recorded]);
    return setStatus(`Check ${result.status}: ${formatCount(result.delivered.length, 'notice')}.`);
  }

  return (
    <>
      <AppText variant="label">Notices</AppText>
      <ButtonRow
        actions={[
          { label: 'Add event in area', onPress: addEvent },
          { label: 'Run check', onPress: runCheck },
        ]}
      />
      {status !== '' && (
        <AppText variant="caption" tone="muted" role="status">
          {status}
        </AppText>
      )}
      {recorded.map((notice, index) => (
        <TouchTarget
          key={index}
          testID="dev-notice"
          label={`${notice.title}. ${notice.body}`}
          onPress={() => {
            onNoticeTap();
            fakeNotices.tapNotice(notice);
          }}
        >
          <Card>
            <AppText variant="label">{notice.title}</AppText>
            <AppText variant="caption">{notice.body}</AppText>
          </Card>
        </TouchTarget>
      ))}
    </>
  );
}

function createEventInArea(area: WatchArea, settings: Settings) {
  const time = previewClock.getTime();
  const minMag = getNotifyMinMag(settings);
  const { center, radiusKm } = getAreaCircle(area);
  return createFeature({
    id: `simulated${time}`,
    time,
    mag: minMag === 'any' ? SIMULATED_MAGNITUDE : Math.max(minMag, SIMULATED_MAGNITUDE),
    place: 'Simulated event',
    ...getDestination(center, time % 360, radiusKm / 3),
  });
}
