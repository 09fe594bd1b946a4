import { canyonDocument } from "@/testing/canyons";
import { answerRequests } from "@/testing/network";
import { fetchCanyon } from "./canyons";

function fetchAs(name, etag) {
  const body = canyonDocument({ name });
  answerRequests(() => ({ body, headers: { etag } }));
  return fetchCanyon(body.id);
}

test("a canyon is read again unless its ETag says that it is unchanged", async () => {
  const first = await fetchAs("First", '"1"');
  expect(await fetchAs("First", '"1"')).toBe(first);
  expect((await fetchAs("Edited", '"2"')).name).toBe("Edited");
  expect((await fetchAs("Untagged")).name).toBe("Untagged");
  expect((await fetchAs("Untagged and edited")).name).toBe("Untagged and edited");
});
