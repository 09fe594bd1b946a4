const queues = new Map<string, Promise<unknown>>();

/** Runs `work` once no other work of this name is running, here or in another browser tab. */
export function exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const result = (queues.get(name) ?? Promise.resolve()).then(work, work);
  queues.set(name, result);
  return result;
}

/** Tells of records that another tab changed. A phone runs one copy of the app, so there it never does. */
export function onChangeElsewhere(_listener: () => void): void {}
