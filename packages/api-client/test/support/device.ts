import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { EMPTY_LOG } from '@hlm/shared';
import { WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';
import { createHttp, EMPTY_SYNC_STATE, selectLogStatus, SyncClient } from '../../src';

export async function until(isTrue: () => unknown) {
  for (const deadline = Date.now() + 20_000; !(await isTrue()); await sleep(2)) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${isTrue}`);
  }
}

interface DeviceOptions {
  /** The device's storage. Pass an earlier device's to restart it. */
  items?: Map<string, string>;
  /** By default only `syncClient.refresh()` tries again, so that a test decides the order. */
  retryMs?: number;
  /** By default the same for every launch on one storage. */
  deviceId?: string;
  wallClock?: () => number;
  /** By default it keeps step with `wallClock`. */
  steadyClock?: () => number;
  /** How long each save takes. */
  saveMs?: number;
  /** Runs before each save, which fails if it throws. */
  beforeSave?: (key: string, value: string | null) => void;
  /** Runs before each read, which fails if it throws. */
  beforeRead?: (key: string) => void;
  /** Runs before each request, which fails if it throws. */
  beforeRequest?: (config) => void;
}

const deviceIds = new WeakMap<object, string>();

/** The client that the app uses, on storage in memory. It follows a change of `account.token`. */
export async function openDevice(url: string, account, options: DeviceOptions = {}) {
  const {
    items = new Map(),
    retryMs = 60_000,
    saveMs,
    beforeSave,
    beforeRead,
    beforeRequest,
  } = options;
  const deviceId = options.deviceId ?? deviceIds.get(items) ?? randomUUID();
  deviceIds.set(items, deviceId);
  const user = { email: `${account.user.id}@example.com`, ...account.user };
  const store = createStore(() => EMPTY_SYNC_STATE);
  const sockets = new Set<WebSocket>();
  let isKilled = false;

  async function save(key, value) {
    await (saveMs ? sleep(saveMs) : nextTurn());
    if (!isKilled) beforeSave?.(key, value);
    if (isKilled) return;
    if (value === null) items.delete(key);
    else items.set(key, value);
  }

  const http = createHttp({ baseUrl: url, getToken: () => account.token, onTokenRefused() {} });
  const syncClient = await SyncClient.open({
    http: {
      ...http,
      async request(answer, config) {
        if (isKilled) throw new Error('Killed');
        beforeRequest?.(config);
        return http.request(answer, config);
      },
    },
    storage: {
      getAllKeys: async () => [...items.keys()],
      getItem: async (key) => (beforeRead?.(key), items.get(key) ?? null),
      setItem: save,
      removeItem: (key) => save(key, null),
    },
    store,
    user,
    deviceId,
    wallClock: options.wallClock,
    steadyClock: options.steadyClock ?? options.wallClock,
    newId: randomUUID,
    WebSocket: class extends WebSocket {
      constructor(address) {
        super(address);
        sockets.add(this);
      }
    } as never,
    retryDelayMs: () => retryMs,
  });

  return {
    syncClient,
    store,
    items,
    state: store.getState,
    isKilled: () => isKilled,
    deviceId,
    userId: user.id as string,
    logOf: (gameId: string) => store.getState().logs[gameId]?.log ?? EMPTY_LOG,
    statusOf: (gameId: string) => selectLogStatus(store.getState(), gameId),
    dropSockets: () => sockets.forEach((socket) => socket.terminate()),
    /** Nothing more is saved or sent, though a request under way may still land. */
    kill() {
      isKilled = true;
      void syncClient.close();
    },
  };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
