import { sampleObstacles } from "@canyon-topo/core/testing/obstacles";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { ScrollView, Text } from "react-native";
import { renderOnPhone } from "@/testing/render";
import { TopoDrawing } from "./TopoDrawing";
import { TopoTab } from "./TopoTab";

const obstaclesOf = (count) =>
  sampleObstacles(count).map((obstacle, index) => ({ ...obstacle, id: `o${index + 1}` }));
const layOut = (element, layout) => fireEvent(element, "layout", { nativeEvent: { layout } });
const row = (number) => screen.getByRole("button", { name: new RegExp(`^${number}\\. `) });

const scrollLike = (scrollTo) =>
  fireEvent.scroll(screen.getByTestId("topo-scroller"), {
    nativeEvent: { contentOffset: scrollTo.mock.calls[0][0] },
  });

function show(element) {
  renderOnPhone(element);
  layOut(screen.getByTestId("topo-top"), { width: 360, height: 40 });
}

test("a tap opens an obstacle's note and reports, makes room for them, and another closes it", () => {
  const reports = { counts: new Map([["o4", 2]]), render: (id) => <Text>Reports on {id}</Text> };
  show(<TopoTab canyon={{ obstacles: obstaclesOf(5) }} reports={reports} />);
  expect(row(4).props.accessibilityLabel).toMatch(/Hydraulic\. 2 reports$/);
  fireEvent.press(row(4));
  expect(row(4).props.accessibilityLabel).toMatch(/Set the rope to water level\.$/);
  layOut(screen.getByText("Reports on o4"), { height: 900 });
  const heights = row(4).findAll(({ props }) => props.style?.height > 900);
  expect(heights).not.toHaveLength(0);
  fireEvent.press(row(4));
  expect(screen.queryByText("Reports on o4")).toBeNull();
});

test("of 300 obstacles only the first are drawn, under a warning of the forbidden ones", () => {
  show(<TopoTab canyon={{ obstacles: obstaclesOf(300) }} />);
  expect(screen.getByText(/Do not descend no.\s300\./)).toBeTruthy();
  expect(screen.getAllByRole("button", { name: /^\d+\. / }).length).toBeLessThan(30);
});

test("a live drawing of 300 obstacles draws those in view, and goes to the one that an edit changes", async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo");
  const obstacles = obstaclesOf(300);
  let edit = null;
  function Live() {
    const [shown, setShown] = useState(obstacles);
    edit = setShown;
    return <TopoDrawing embedded obstacles={shown} />;
  }
  const drawn = () => screen.getAllByRole("button", { name: /^\d+\. / });
  show(<Live />);
  expect(drawn().length).toBeLessThan(25);

  act(() => edit(obstacles.with(199, { ...obstacles[199], heightM: 33 })));
  await waitFor(() => expect(scrollTo).toHaveBeenCalledTimes(1));
  scrollLike(scrollTo);
  expect(row(200).props.accessibilityLabel).toMatch(/Rappel 33\sm/);
  expect(drawn().length).toBeLessThan(25);

  act(() => edit(obstacles.slice(0, 2)));
  expect(drawn()).toHaveLength(2);
});

test("a topo that opens on a chosen obstacle far down scrolls to it", async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();
  show(<TopoDrawing obstacles={obstaclesOf(64)} selectedId="o60" />);
  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
  scrollLike(scrollTo);
  expect(screen.getByRole("button", { expanded: true })).toBe(row(60));
});

test("a form picks an obstacle, and decides which one is outlined", () => {
  const onSelect = jest.fn();
  show(<TopoDrawing obstacles={obstaclesOf(3)} selectedId="o1" onSelect={onSelect} />);
  fireEvent.press(row(2));
  expect(onSelect).toHaveBeenCalledWith("o2");
  expect(screen.getByRole("button", { expanded: true })).toBe(row(1));
});
