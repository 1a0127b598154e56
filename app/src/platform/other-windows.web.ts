/** Calls back once for each burst of writes, by another tab, to stored keys that hold `keyPart`. */
export function watchOtherWindows(keyPart: string, onWrite: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const listener = ({ key }: StorageEvent): void => {
    if (!key?.includes(keyPart)) return;
    clearTimeout(timer);
    timer = setTimeout(onWrite, 30);
  };
  window.addEventListener('storage', listener);
  return () => {
    clearTimeout(timer);
    window.removeEventListener('storage', listener);
  };
}
