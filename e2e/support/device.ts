/** The text of the device's files whose paths start so. */
export function storedFiles(page, start) {
  return page.evaluate(async (from) => {
    const result = (request) =>
      new Promise((resolve) => request.addEventListener("success", () => resolve(request.result)));
    const files = (await result(indexedDB.open("canyon-topo"))).transaction("files").objectStore("files");
    return (await result(files.getAll(IDBKeyRange.bound(from, `${from}\uffff`)))).join();
  }, start);
}
