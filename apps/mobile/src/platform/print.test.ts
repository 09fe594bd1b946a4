import { printAsync } from "expo-print";
import { print } from "./print";

test("the page goes to the system's dialog, laid out for A4 with margins", async () => {
  await print("<p>Topo</p>");
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>Topo</p>", width: 595, height: 842, margins: expect.any(Object) }),
  );
});

test("closing the dialog is no failure, but a failed job is", async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error("Closed"), { code: "ERR_PRINT_INCOMPLETE" }));
  await expect(print("<p>Topo</p>")).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(Object.assign(new Error("Jammed"), { code: "ERR_PRINTING_JOB_FAILED" }));
  await expect(print("<p>Topo</p>")).rejects.toThrow("Jammed");
});
