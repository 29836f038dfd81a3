import { MemoryFileStore, type FileContents } from '../fakes/MemoryFileStore';

const STORE_NAME = 'files';
const CONTENTS_KEY = 'contents';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** The browser has no synchronous file API, so files stay in memory and are copied to IndexedDB. */
export class BrowserFileStore extends MemoryFileStore {
  private database?: IDBDatabase;
  private isSaveScheduled = false;

  override async open(): Promise<void> {
    const request = indexedDB.open('packs');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    this.database = await waitForResult(request);
    const store = this.database.transaction(STORE_NAME).objectStore(STORE_NAME);
    this.contents = (await waitForResult(store.get(CONTENTS_KEY))) ?? new Map();
  }

  protected override updateContents(update: (contents: FileContents) => void): void {
    super.updateContents(update);
    if (this.isSaveScheduled) return;
    this.isSaveScheduled = true;
    queueMicrotask(() => {
      this.isSaveScheduled = false;
      const transaction = this.database?.transaction(STORE_NAME, 'readwrite');
      transaction?.objectStore(STORE_NAME).put(this.contents, CONTENTS_KEY);
    });
  }
}
