/** Where photos are kept, under paths such as `scans/{uid}/{id}.jpg`. */
export interface FileStore {
  /** Resolves once the whole file is safely stored. A failed write leaves nothing behind. */
  put: (path: string, bytes: Uint8Array) => Promise<void>;
  get: (path: string) => Promise<Buffer | undefined>;
  /** Removing a file that is not there succeeds. */
  remove: (path: string) => Promise<void>;
  list: () => AsyncIterable<string>;
}
