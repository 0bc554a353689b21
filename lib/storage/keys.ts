// The format version is part of each key: a new format takes a new key and migrates the old value.
export const STORAGE_KEYS = {
  settings: 'faultlight/v1/settings',
  watchArea: 'faultlight/v1/watch-area',
  noticeHistory: 'faultlight/v1/notice-history',
  feedIndex: 'faultlight/v1/feed-index',
  feedChunkPrefix: 'faultlight/v1/feed-chunk/',
} as const;
