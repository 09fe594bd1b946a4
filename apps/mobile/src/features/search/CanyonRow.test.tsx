import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { renewWordsDaily } from "@/i18n/words";
import { canyonSummary } from "@/testing/canyons";
import { renderOnPhone } from "@/testing/render";
import { CanyonRow } from "./CanyonRow";

test("a row that was drawn days ago gives its report's present age once the app wakes", () => {
  jest.useFakeTimers({ now: new Date(2030, 5, 2, 12) });
  renewWordsDaily();
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  const canyon = canyonSummary({ latestReportDate: "2030-06-02", latestWaterLevel: "low" });
  renderOnPhone(<CanyonRow canyon={canyon} />);
  expect(screen.getByText(/2 Jun · today/i)).toBeTruthy();

  jest.setSystemTime(new Date(2030, 5, 7, 8));
  act(() => onAppState("active"));
  expect(screen.getByText("2 Jun · 5 days ago")).toBeTruthy();
});
