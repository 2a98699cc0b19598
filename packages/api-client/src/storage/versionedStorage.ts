import { z } from 'zod';
import { AppOutdated } from '../errors';

/** The part of AsyncStorage that the client needs. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The version of everything a device stores. Every earlier one must still be read. */
export const DEVICE_FORMAT = 3;

/** Browsers give an app about 5 MB and Android 6. Caches leave the rest free for unsent data. */
const CACHE_CEILING_CHARS = 3_000_000;
/** Android can't read back a value of about 2 MB. */
const LARGEST_CACHE_CHARS = 1_500_000;
const READ_RETRY_DELAYS_MS = [20, 100, 400];
const UNREADABLE = 'unreadable/';
const envelopeSchema = z.object({ format: z.int(), value: z.unknown() });

export interface StorageHealth {
  /** Values whose latest save failed. They live on in memory, and the save is tried again. */
  unsaved: string[];
  /** Values that were damaged, and were set aside. */
  unreadable: string[];
}

export interface StorageOptions {
  onHealthChange?: (health: StorageHealth) => void;
  /** Of the stored names, the caches that make room for `name`, the first to go first. */
  yieldingTo?: (name: string, stored: string[]) => string[];
}

/** A removal has no text. */
interface Save {
  text: string | null;
  isCache?: boolean;
}

const isOversized = ({ text, isCache }: Save) =>
  isCache && (text?.length ?? 0) > LARGEST_CACHE_CHARS;
const envelop = (value: unknown) => JSON.stringify({ format: DEVICE_FORMAT, value });

/** Versioned values under one prefix, saved in order. A save never rejects. */
export class VersionedStorage {
  private lastStep: Promise<unknown> = Promise.resolve();
  private readonly failed = new Map<string, Save>();
  private readonly sizes = new Map<string, number>();
  private readonly unreadable = new Set<string>();
  private readonly damagedTexts = new Map<string, string>();
  private closed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly options: StorageOptions = {},
  ) {}

  async names(): Promise<string[]> {
    await this.lastStep;
    return this.storedNames();
  }

  /** Rejects, and leaves the value where it is, if the device won't give it or it is too new. */
  async read<Schema extends z.ZodType>(
    name: string,
    schema: Schema,
  ): Promise<z.output<Schema> | undefined> {
    await this.lastStep;
    const text = await withRetries(() => this.storage.getItem(this.prefix + name));
    if (text === null) return undefined;
    this.sizes.set(name, text.length);
    try {
      const { format, value } = envelopeSchema.parse(JSON.parse(text));
      if (format > DEVICE_FORMAT) throw new AppOutdated();
      return schema.parse(value);
    } catch (error) {
      if (error instanceof AppOutdated) throw error;
      this.unreadable.add(name);
      this.damagedTexts.set(name, text);
      this.reportHealth();
      await this.remove(name);
      return undefined;
    }
  }

  /** For what the server can send again, so that failing to read it stops nothing. */
  readCache<Schema extends z.ZodType>(name: string, schema: Schema) {
    return this.read(name, schema).catch(() => undefined);
  }

  write(name: string, value: unknown): Promise<void> {
    return this.put(name, { text: envelop(value) });
  }

  /** Saves the value if there is room, and warns nobody if there isn't. */
  writeCache(name: string, value: unknown): Promise<void> {
    return this.put(name, { text: envelop(value), isCache: true });
  }

  remove(name: string): Promise<void> {
    return this.put(name, { text: null });
  }

  retryUnsaved({ withCaches = true } = {}): void {
    for (const name of withCaches ? this.failed.keys() : this.unsaved()) {
      void this.inOrder(async () => {
        const save = this.failed.get(name);
        if (save) await this.save(name, save);
      });
    }
  }

  /** Resolves once every save asked for so far has been made, or has failed. */
  async saved(): Promise<void> {
    await this.lastStep;
  }

  /** Finishes the saves already asked for, and ignores any later ones. */
  async close(): Promise<void> {
    this.closed = true;
    await this.lastStep;
  }

  private async storedNames(): Promise<string[]> {
    const keys = await withRetries(() => this.storage.getAllKeys());
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  private put(name: string, save: Save): Promise<void> {
    return this.inOrder(() => this.save(name, save));
  }

  private async inOrder(step: () => Promise<void>): Promise<void> {
    if (!this.closed) await (this.lastStep = this.lastStep.then(step));
  }

  private async save(name: string, save: Save): Promise<void> {
    const wasUnsaved = this.unsaved().includes(name);
    const isSaved =
      (await this.attempt(name, save)) ||
      (await this.attemptWithRoom(name, save).catch(() => false));
    if (isSaved) this.failed.delete(name);
    else this.failed.set(name, save);
    if (wasUnsaved !== this.unsaved().includes(name)) this.reportHealth();
  }

  /** Tries once more as things are, since not every failure is a full disk, and then evicts. */
  private async attemptWithRoom(name: string, save: Save): Promise<boolean> {
    if (await this.attempt(name, save)) return true;
    if (save.text === null || isOversized(save)) return false;
    for (const cache of this.options.yieldingTo?.(name, await this.storedNames()) ?? []) {
      await this.attempt(cache, { text: null });
      if (await this.attempt(name, save)) return true;
    }
    return false;
  }

  private async attempt(name: string, save: Save): Promise<boolean> {
    if (isOversized(save)) return false;
    const { text, isCache } = save;
    const size = text?.length ?? 0;
    if (isCache && this.sizeWithout(name) + size > CACHE_CEILING_CHARS) return false;
    const key = this.prefix + name;
    try {
      await this.setAsideIfDamaged(name);
      await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
      if (text === null) this.sizes.delete(name);
      else this.sizes.set(name, size);
      return true;
    } catch {
      return false;
    }
  }

  private sizeWithout(name: string): number {
    return [...this.sizes].reduce((total, [other, size]) => total + (other === name ? 0 : size), 0);
  }

  private async setAsideIfDamaged(name: string): Promise<void> {
    const text = this.damagedTexts.get(name);
    if (text === undefined) return;
    await this.storage.setItem(`${this.prefix}${UNREADABLE}${Date.now()}/${name}`, text);
    this.damagedTexts.delete(name);
  }

  private unsaved(): string[] {
    return [...this.failed].filter(([, { isCache }]) => !isCache).map(([name]) => name);
  }

  private reportHealth(): void {
    this.options.onHealthChange?.({ unsaved: this.unsaved(), unreadable: [...this.unreadable] });
  }
}

async function withRetries<Value>(read: () => Promise<Value>): Promise<Value> {
  for (const delayMs of READ_RETRY_DELAYS_MS) {
    try {
      return await read();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return read();
}
