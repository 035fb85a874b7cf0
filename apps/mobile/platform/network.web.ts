export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const tell = (): void => listener(navigator.onLine);
  addEventListener('online', tell);
  addEventListener('offline', tell);
  tell();
  return () => {
    removeEventListener('online', tell);
    removeEventListener('offline', tell);
  };
}
