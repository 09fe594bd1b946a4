import { screen } from "@testing-library/react-native";
import { View } from "react-native";
import { today } from "@/i18n/dates";
import { renderOnPhone } from "@/testing/render";
import { ConditionsLine } from "./tags";

const daysAgo = (days) => new Date(Date.parse(today()) - days * 86_400_000).toISOString().slice(0, 10);

function renderLine(days, latestWaterLevel, warning) {
  const latestWarning = warning ? { kind: warning[1], visitDate: daysAgo(warning[0]) } : null;
  const latestReportDate = days === null ? null : daysAgo(days);
  renderOnPhone(
    <View testID="line">
      <ConditionsLine conditions={{ latestReportDate, latestWaterLevel, latestWarning }} />
    </View>,
  );
  return screen.getByTestId("line");
}

test.each([
  [null, null, null, /^No reports yet$/],
  [30, "low", null, /^Low.*30 days ago$/],
  [31, "low", null, /^Low[^·]*Old report$/],
  [1, "dangerous", [1, "dangerous_water"], /^Dangerous.*yesterday$/],
  [0, "normal", [7, "dangerous_water"], /^Normal.*todayDangerous water/],
  [0, "normal", [8, "warning"], /^Normal.*today$/],
  [null, null, [2, "under_review"], /^A warning is under review/],
])("a report of %j days ago, %s, with the warning %j", (days, level, warning, expected) => {
  expect(renderLine(days, level, warning)).toHaveTextContent(expected);
});

test("a water level loses its colour once it is a week old", () => {
  const colourOf = (days, level) => {
    renderLine(days, level);
    return screen
      .getByText(/^(High|Low)$/)
      .props.style.flat(9)
      .findLast((style) => style?.color).color;
  };
  expect(colourOf(6, "high")).not.toBe(colourOf(6, "low"));
  expect(colourOf(7, "high")).toBe(colourOf(7, "low"));
});
