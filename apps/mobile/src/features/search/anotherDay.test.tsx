import { act, renderHook, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { useCatalogue } from "@/features/catalogue/catalogue";
import { renewWordsDaily } from "@/i18n/words";
import { canyonSummary } from "@/testing/canyons";
import { renderOnPhone } from "@/testing/render";
import { CanyonRow } from "./CanyonRow";
import { setFilters } from "./filters";
import { useSearchResults } from "./useSearchResults";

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

test("a canyon whose closed period has begun since leaves the results that are not closed", () => {
  jest.useFakeTimers({ now: new Date(2030, 8, 30, 12) });
  renewWordsDaily();
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  const closedPeriod = { from: "10-01", to: "03-31" };
  useCatalogue.getState().canyons.index.upsert([canyonSummary({ access: "open", closedPeriod })]);
  act(() => setFilters({ notClosed: true }));
  const { result } = renderHook(useSearchResults);
  expect(result.current).toHaveLength(1);

  jest.setSystemTime(new Date(2030, 9, 1, 8));
  act(() => onAppState("active"));
  expect(result.current).toEqual([]);
});
