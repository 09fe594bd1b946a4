import NetInfo from "@react-native-community/netinfo";
import { Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { useEffect } from "react";
import { queryClient } from "@/api/queryClient";
import { session } from "@/api/session";
import { keepViewed } from "@/features/canyon/viewed";
import { ConditionsTab } from "@/features/conditions/ConditionsTab";
import { ReportFormScreen } from "@/features/conditions/form/ReportFormScreen";
import { viewedReports } from "@/features/conditions/storedReports";
import { WriteReportButton } from "@/features/conditions/WriteReportButton";
import { Providers } from "@/features/shell/Providers";
import { files } from "@/platform/files";
import { keyValue } from "@/platform/keyValue";
import signedIn from "@/storage/frozen/session.1.json";
import { canyonDocument } from "@/testing/canyons";
import { answerRequests, refusal } from "@/testing/network";
import { choosePhotos, reportDocument, reportList } from "@/testing/reports";
import { lastToast } from "@/testing/toasts";
import { startOutbox } from "./courier";

const canyon = canyonDocument();
const TEXT = "The second anchor spins in its hole.";
const PATIENCE = { timeout: 30_000 };

function Layout() {
  useEffect(startOutbox, []);
  return (
    <Providers>
      <Stack />
    </Providers>
  );
}

const Conditions = () => (
  <>
    <ConditionsTab canyon={canyon} />
    <WriteReportButton canyonId={canyon.id} />
  </>
);

const find = (text) => screen.findByText(text, {}, PATIENCE);
async function press(text) {
  const button = await find(text);
  await act(async () => fireEvent.press(button));
}

/** The server does not have the report yet, and nothing else gets through. */
const answerPosts = (answer) =>
  answerRequests(({ method, path, body }) =>
    method === "POST"
      ? answer(body)
      : path.includes("/reports/") && !path.endsWith("/updates") && refusal(404, "not_found"),
  );

afterAll(() => queryClient.clear());

test("a report written with no signal is kept with its photo, survives a refusal, and is sent when the network returns", async () => {
  session.update(signedIn.data);
  await keepViewed({ canyon, fetchedAt: 0 });
  await viewedReports.write(canyon.id, { ...reportList({ reports: [] }), checkedAt: 0 });
  renderRouter({ _layout: Layout, index: Conditions, "report/[canyonId]": ReportFormScreen });
  await press("Write a report");
  await press("High");
  fireEvent.changeText(screen.getByLabelText("What did you find?"), TEXT);
  choosePhotos("<gpx/>", "4000x3000");
  await press("Add a photo");
  await find(/IMG_0.heic is not an image/);

  // A full disk is told, and the form stays.
  jest.spyOn(files, "write").mockRejectedValueOnce(new Error("Disk full"));
  await press("Send");
  await waitFor(() => expect(lastToast()).toMatch(/storage may be full/));
  await press("Send");
  await find("Send now");
  expect(screen.getByText("Pending")).toBeVisible();
  expect(
    keyValue
      .keys()
      .filter((key) => /^(outbox|report-drafts)/.test(key))
      .map(keyValue.get),
  ).toEqual([expect.stringContaining(TEXT)]);

  answerPosts(() => refusal(422, "broken_rule", "The canyon is not published"));
  await act(async () => {
    for (const isConnected of [false, true]) {
      for (const [listener] of NetInfo.addEventListener.mock.calls) listener({ isConnected });
    }
  });
  expect(screen.getByText("The canyon is not published")).toBeVisible();

  // Only the report gets through: it must stay in view though the list cannot be refreshed.
  const requests = answerPosts((body) => ({ body: reportDocument({ ...body, photos: [] }) }));
  await act(async () => fireEvent.press(screen.getAllByText("Retry").at(-1)));
  await waitFor(() => expect(lastToast()).toBe("Report sent: Clue des Hirondelles"));
  expect(requests.filter(({ method }) => method === "POST")).toMatchObject([
    {
      headers: { authorization: `Bearer ${signedIn.data.token}` },
      body: { text: TEXT, waterLevel: "high", photos: [{ data: btoa("jpeg 1600x1200") }] },
    },
  ]);
  await waitFor(async () => expect(await files.list("outbox-photos")).toEqual([]));
  expect([screen.queryByText("Pending"), screen.queryByText("Not accepted")]).toEqual([null, null]);
  expect(screen.getByText(TEXT)).toBeVisible();
  expect((await viewedReports.read(canyon.id)).reports).toMatchObject([{ text: TEXT }]);
}, 120_000);
