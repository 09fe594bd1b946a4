export function keepStorage(): void {
  void navigator.storage.persist();
}
