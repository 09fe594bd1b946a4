export async function exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return await navigator.locks.request(name, work);
}

export function onChangeElsewhere(listener: () => void): void {
  window.addEventListener("storage", listener);
}
