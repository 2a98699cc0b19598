import { z } from 'zod';

/** The part of AsyncStorage that the client needs. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The version of everything a device stores. Raising it takes a migration in `read`. */
export const DEVICE_FORMAT = 1;

const UNREADABLE = 'unreadable/';
const envelopeSchema = z.object({ format: z.literal(DEVICE_FORMAT), value: z.unknown() });

export interface StorageHealth {
  /** Values whose latest save failed. They live on in memory, and the save is tried again. */
  unsaved: string[];
  /** Values that could not be read, and were set aside. */
  unreadable: string[];
}

/** Versioned values under one prefix, saved in order. No method but `names` ever rejects. */
export class VersionedStorage {
  private lastStep: Promise<unknown> = Promise.resolve();
  private readonly unsaved = new Map<string, string | null>();
  private readonly unreadable = new Set<string>();
  private readonly awaitingSetAside = new Set<string>();
  private closed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly onHealthChange: (health: StorageHealth) => void = () => undefined,
  ) {}

  async names(): Promise<string[]> {
    await this.lastStep;
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async read<Schema extends z.ZodType>(
    name: string,
    schema: Schema,
  ): Promise<z.output<Schema> | undefined> {
    await this.lastStep;
    try {
      const text = await this.storage.getItem(this.prefix + name);
      return text === null ? undefined : schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
    } catch {
      this.unreadable.add(name);
      this.awaitingSetAside.add(name);
      this.reportHealth();
      await this.remove(name);
      return undefined;
    }
  }

  write(name: string, value: unknown): Promise<void> {
    return this.put(name, JSON.stringify({ format: DEVICE_FORMAT, value }));
  }

  remove(name: string): Promise<void> {
    return this.put(name, null);
  }

  retryUnsaved(): void {
    for (const name of this.unsaved.keys()) {
      void this.inOrder(async () => {
        const text = this.unsaved.get(name);
        if (text !== undefined) await this.store(name, text);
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

  private put(name: string, text: string | null): Promise<void> {
    return this.inOrder(() => this.store(name, text));
  }

  private async inOrder(step: () => Promise<void>): Promise<void> {
    if (!this.closed) await (this.lastStep = this.lastStep.then(step));
  }

  private async store(name: string, text: string | null): Promise<void> {
    const key = this.prefix + name;
    try {
      if (this.awaitingSetAside.has(name)) await this.setAside(name);
      await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
      if (this.unsaved.delete(name)) this.reportHealth();
    } catch {
      this.unsaved.set(name, text);
      this.reportHealth();
    }
  }

  private async setAside(name: string): Promise<void> {
    const text = await this.storage.getItem(this.prefix + name);
    if (text !== null)
      await this.storage.setItem(`${this.prefix}${UNREADABLE}${Date.now()}/${name}`, text);
    this.awaitingSetAside.delete(name);
  }

  private reportHealth(): void {
    this.onHealthChange({ unsaved: [...this.unsaved.keys()], unreadable: [...this.unreadable] });
  }
}
