import { takeTurns } from '../turns';
import { type Cipher, type Disk, OpenError, type StorageServices } from './types';
import { decodeValue, encodeValue, type Value } from './valueFormat';

export type ValueKind = 'journal' | 'page' | 'checkpoint';
export type ValueName = `${ValueKind}/${number}`;

const prefixOf = (uid: string) => `rokor/book/${uid}/`;
const keyNameOf = (uid: string) => `rokor.book.${uid}`;

/** The numbers of one kind's values, lowest first. */
export function numbersOf(names: readonly ValueName[], kind: ValueKind): number[] {
  return names
    .filter((name) => name.startsWith(kind))
    .map((name) => Number(name.slice(kind.length + 1)))
    .sort((a, b) => a - b);
}

/** One account's encrypted values, by name. */
export class Vault {
  private readonly alone = takeTurns();

  private constructor(
    private readonly disk: Disk,
    private readonly cipher: Cipher,
    private readonly prefix: string,
    /** If values exist all the same, the key that sealed them is lost. */
    readonly hasNewKey: boolean,
  ) {}

  static async unlock({ disk, keyStore, cryptography }: StorageServices, uid: string) {
    try {
      const storedKey = await keyStore.get(keyNameOf(uid));
      const key = storedKey ?? (await cryptography.generateKey());
      if (!storedKey) await keyStore.set(keyNameOf(uid), key);
      return new Vault(disk, await cryptography.cipherFor(key), prefixOf(uid), !storedKey);
    } catch (error) {
      throw new OpenError('keyStore', error);
    }
  }

  /** The key goes first: without it, whatever an interrupted wipe leaves cannot be read. */
  static async wipe({ disk, keyStore }: StorageServices, uid: string): Promise<void> {
    await keyStore.remove(keyNameOf(uid));
    const keys = await disk.getAllKeys();
    await disk.multiRemove(keys.filter((key) => key.startsWith(prefixOf(uid))));
  }

  async names(): Promise<ValueName[]> {
    const keys = await this.disk.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length) as ValueName);
  }

  /** Rejects if the disk fails every read, as opposed to those of some values. */
  async checkDisk(): Promise<void> {
    await this.disk.getItem(this.prefix);
  }

  /** Null if the value is missing, or cannot be read or decrypted. */
  async read<Notes>(name: ValueName): Promise<Value<Notes> | null> {
    const key = this.prefix + name;
    const attempt = async () => {
      const sealed = await this.disk.getItem(key);
      return sealed === null ? null : this.cipher.open(sealed, key);
    };
    // On Android one bad value fails every read made with it, so each gets a second try alone.
    const bytes = await attempt()
      .catch(() => this.alone(attempt))
      .catch(() => null);
    return bytes && decodeValue<Notes>(bytes);
  }

  /** Resolves to false, having written nothing, if the sealed value is over `maxBytes`. */
  async write<Notes extends object>(
    name: ValueName,
    value: Value<Notes>,
    maxBytes = Infinity,
  ): Promise<boolean> {
    const key = this.prefix + name;
    const sealed = await this.cipher.seal(encodeValue(value), key);
    if (sealed.length > maxBytes) return false;
    await this.disk.setItem(key, sealed);
    return true;
  }

  async remove(names: readonly ValueName[]): Promise<void> {
    if (names.length > 0) await this.disk.multiRemove(names.map((name) => this.prefix + name));
  }
}
