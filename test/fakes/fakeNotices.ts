import { decodePayload, encodePayload, type NoticePayload } from '@lib/notices/noticePayload';
import type { NoticeService } from '@lib/notices/noticeService';

export type RecordedNotice = { title: string; body: string; data: unknown };

export type FakeNotices = NoticeService & {
  recorded: RecordedNotice[];
  isPermitted: boolean;
  isScheduled: boolean;
  isFailing: boolean;
  /** Without a subscriber, the tap is kept for the next one, as in a cold start. */
  tapNotice(notice: RecordedNotice): void;
};

export function createFakeNotices(): FakeNotices {
  let tapListener: ((payload: NoticePayload) => void) | null = null;
  let pendingTap: RecordedNotice | null = null;

  const notices: FakeNotices = {
    recorded: [],
    isPermitted: true,
    isScheduled: false,
    isFailing: false,
    requestPermission: async () => notices.isPermitted,
    hasPermission: async () => notices.isPermitted,
    async notify(title, body, payload) {
      if (notices.isFailing) throw new Error(`Simulated failure to show the notice "${title}"`);
      notices.recorded.push({ title, body, data: encodePayload(payload) });
    },
    async scheduleCheck() {
      notices.isScheduled = true;
    },
    async cancelCheck() {
      notices.isScheduled = false;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTap) notices.tapNotice(pendingTap);
      return () => {
        tapListener = null;
      };
    },
    tapNotice(notice) {
      pendingTap = tapListener ? null : notice;
      tapListener?.(decodePayload(notice.data));
    },
  };
  return notices;
}
