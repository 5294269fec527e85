import * as z from 'zod';

/**
 * JSON values under one prefix of localStorage. Each value has its own key, so two tabs do not
 * overwrite each other's. If the browser blocks storage, the page works but forgets on reload.
 */
export class StoredValues<Value> {
  private readonly prefix: string;

  constructor(
    name: string,
    private readonly schema: z.ZodType<Value>,
  ) {
    this.prefix = `cuelight:${name}:`;
  }

  read(id: string): Value | undefined {
    return accessStorage((storage) => {
      const json = storage.getItem(this.prefix + id);
      return json === null ? undefined : this.schema.parse(JSON.parse(json));
    });
  }

  readAll(): Map<string, Value> {
    const keys = accessStorage((storage) => Object.keys(storage)) ?? [];
    const values = new Map<string, Value>();
    for (const key of keys.filter((candidate) => candidate.startsWith(this.prefix))) {
      const id = key.slice(this.prefix.length);
      const value = this.read(id);
      if (value !== undefined) values.set(id, value);
    }
    return values;
  }

  write(id: string, value: Value): void {
    accessStorage((storage) => storage.setItem(this.prefix + id, JSON.stringify(value)));
  }

  remove(id: string): void {
    accessStorage((storage) => storage.removeItem(this.prefix + id));
  }
}

function accessStorage<Result>(access: (storage: Storage) => Result): Result | undefined {
  try {
    return access(localStorage);
  } catch (error) {
    console.warn('localStorage is blocked, full or holds an invalid value', error);
    return undefined;
  }
}

/** By join code: the name typed on the join page, until the server has stored it. */
export const requestedNames = new StoredValues('requestedName', z.string());

/** By join code: whether this browser was ever admitted. */
export const joinedSessions = new StoredValues('joined', z.boolean());
