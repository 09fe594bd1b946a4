import { fetch } from "expo/fetch";

function responseOf({ status = 200, body, headers = {} }) {
  const chunks = [ArrayBuffer.isView(body) ? body : new TextEncoder().encode(JSON.stringify(body))];
  return {
    status,
    headers: { get: (name) => headers[name] ?? null },
    body: { getReader: () => ({ read: async () => ({ done: chunks.length === 0, value: chunks.shift() }) }) },
  };
}

/**
 * Answers the phone's requests. `answer` gets `{method, path, query, body, headers}` and gives
 * `{status, body, headers}`, or nothing for a network failure. Returns the requests as they are made.
 */
export function answerRequests(answer) {
  const requests = [];
  fetch.mockImplementation(async (address, { method = "GET", body, headers, signal }) => {
    const { pathname, searchParams } = new URL(address);
    const query = Object.fromEntries(searchParams);
    const request = {
      method,
      path: pathname,
      query,
      headers,
      body: typeof body === "string" ? JSON.parse(body) : body,
    };
    requests.push(request);
    const aborted = new Promise((resolve) =>
      signal.aborted ? resolve() : signal.addEventListener("abort", () => resolve()),
    );
    const reply = await Promise.race([aborted, answer(request)]);
    if (!reply) throw new TypeError("Network request failed");
    return responseOf(reply);
  });
  return requests;
}

export const refusal = (status, code, message = code) => ({ status, body: { code, message } });
