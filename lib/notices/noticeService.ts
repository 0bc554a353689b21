import type { NoticePayload } from './noticePayload';

export type NoticeService = {
  /** Prompts if necessary, and resolves with whether notices are permitted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  notify(title: string, body: string, payload: NoticePayload): Promise<void>;
  /** Idempotent, like `cancelCheck`. */
  scheduleCheck(): Promise<void>;
  cancelCheck(): Promise<void>;
  /** Also delivers, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (payload: NoticePayload) => void): () => void;
};
