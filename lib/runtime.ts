import { createFeedRepository } from './feed/feedRepository';
import { createNoticeChecker } from './notices/noticeChecker';
import { getNoticeCriteria, PERMISSION_DENIED_PATCH } from './notices/noticeSettings';
import type { Services } from './services';
import { createFeedCache } from './storage/feedCache';
import { STORAGE_KEYS } from './storage/keys';
import { createRecordStore } from './storage/recordStore';
import { noticeHistorySchema, settingsSchema, watchAreaSchema } from './storage/schemas';

type RuntimeServices = Pick<Services, 'feed' | 'notices' | 'storage' | 'clock'>;
export type Runtime = ReturnType<typeof createRuntime>;

const runtimeByServices = new WeakMap<RuntimeServices, Runtime>();

/**
 * Returns the stateful objects built on `services`. There is one set for each `services` object,
 * so that the screens and the background task share their locks and in-memory state.
 */
export function getRuntime(services: RuntimeServices): Runtime {
  const runtime = runtimeByServices.get(services) ?? createRuntime(services);
  runtimeByServices.set(services, runtime);
  return runtime;
}

function createRuntime({ feed, notices, storage, clock }: RuntimeServices) {
  const settingsStore = createRecordStore(storage, STORAGE_KEYS.settings, settingsSchema);
  const watchAreaStore = createRecordStore(storage, STORAGE_KEYS.watchArea, watchAreaSchema);
  const historyStore = createRecordStore(storage, STORAGE_KEYS.noticeHistory, noticeHistorySchema);
  const cache = createFeedCache(storage);
  const feeds = createFeedRepository({ source: feed, cache, clock });

  async function loadStoredState() {
    await Promise.all(
      [settingsStore, watchAreaStore, historyStore].map((store) => store.loadValue()),
    );
    // Not awaited: it must not delay the first screen, and the next cache write repeats it.
    cache.removeOrphanChunks().catch(() => undefined);
  }

  /** Turns notices off when the system permission has been withdrawn. */
  async function syncNoticePermission() {
    const { notificationsOn } = await settingsStore.loadValue();
    if (!notificationsOn || (await notices.hasPermission())) return;
    const settings = { ...settingsStore.getValue(), ...PERMISSION_DENIED_PATCH };
    await settingsStore.saveValueOptimistically(settings);
  }

  async function loadCriteria() {
    await syncNoticePermission();
    return getNoticeCriteria(await settingsStore.loadValue(), await watchAreaStore.loadValue());
  }

  return {
    settingsStore,
    watchAreaStore,
    historyStore,
    feeds,
    loadStoredState,
    syncNoticePermission,
    runNoticeCheck: createNoticeChecker({ loadCriteria, feeds, historyStore, notices, clock }),
  };
}
