/** Asks the system not to evict what we store. A phone never evicts documents. */
export function keepStorage(): void {}
