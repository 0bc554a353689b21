import { useCallback, useEffect } from 'react';

import { useRuntime, useServices } from '@contexts/ServicesContext';
import { getNoticeCriteria } from '@lib/notices/noticeSettings';

import { reportRejection } from './messages';
import { useForegroundEffect } from './useForegroundEffect';
import { useSettings } from './useSettings';
import { useWatchArea } from './useWatchArea';

const FAILURE_MESSAGE = 'Couldn’t update background checks. Reopen the app to try again.';

/** Keeps the background task registered exactly while notices are permitted, on, and have an area. */
export function useNoticeSchedule() {
  const { notices } = useServices();
  const { syncNoticePermission } = useRuntime();
  const shouldCheck = getNoticeCriteria(useSettings(), useWatchArea()) !== null;

  useEffect(() => {
    reportRejection(shouldCheck ? notices.scheduleCheck() : notices.cancelCheck(), FAILURE_MESSAGE);
  }, [notices, shouldCheck]);

  const checkPermission = useCallback(() => {
    reportRejection(syncNoticePermission(), FAILURE_MESSAGE);
  }, [syncNoticePermission]);
  useEffect(checkPermission, [checkPermission]);
  useForegroundEffect(checkPermission);
}
