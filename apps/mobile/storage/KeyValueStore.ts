/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * On iOS, AsyncStorage moves a value shorter than this from its own file into the index. It deletes
 * the file first, so a kill during the move loses the value.
 */
export const IOS_MIN_VALUE_LENGTH = 1025;
