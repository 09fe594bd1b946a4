export function onWake(listener: () => void): () => void {
  const listening = new AbortController();
  const onVisibility = (): void => {
    if (document.visibilityState === "visible") listener();
  };
  window.addEventListener("online", listener, { signal: listening.signal });
  document.addEventListener("visibilitychange", onVisibility, { signal: listening.signal });
  return () => listening.abort();
}
