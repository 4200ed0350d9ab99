/**
 * Lets concurrent callers with the same key share one read. A caller never joins a read that has
 * already started, which could predate a write that it has seen; it joins the next one.
 */
export function createSharedReader<Value>(): (
  key: string,
  read: () => Promise<Value>,
) => Promise<Value> {
  const runningReads = new Map<string, Promise<Value>>();
  const waitingReads = new Map<string, Promise<Value>>();

  function startRead(key: string, read: () => Promise<Value>): Promise<Value> {
    const running = read().finally(() => runningReads.delete(key));
    runningReads.set(key, running);
    waitingReads.delete(key);
    return running;
  }

  return (key, read) => {
    const waiting = waitingReads.get(key);
    if (waiting) return waiting;
    const running = runningReads.get(key);
    if (!running) return startRead(key, read);
    const next = Promise.allSettled([running]).then(() => startRead(key, read));
    waitingReads.set(key, next);
    return next;
  };
}
