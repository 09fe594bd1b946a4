import { act, fireEvent, screen, within } from "@testing-library/react-native";
import * as Burnt from "burnt";
import { useState } from "react";
import { Modal, Platform, Text } from "react-native";
import { toast } from "@/platform/toast";
import { renderOnPhone } from "@/testing/render";
import { Sheet } from "./Sheet";

const presented = () => screen.UNSAFE_queryAllByType(Modal);
const titles = () => presented().map(({ props }) => props["aria-label"]);
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

function Sheets({ initial, children }) {
  const [open, setOpen] = useState(initial);
  return open.map((title) => (
    <Sheet key={title} title={title} onClose={() => setOpen(open.filter((other) => other !== title))}>
      {children}
    </Sheet>
  ));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runOnlyPendingTimers());

test("a second sheet waits until the back button has closed the first, and on iOS until that has gone", () => {
  renderOnPhone(<Sheets initial={["Menu", "Question"]} />);
  expect(titles()).toEqual(["Menu"]);
  fireEvent(presented()[0], "requestClose");
  expect(titles()).toEqual(Platform.OS === "ios" ? [] : ["Question"]);
  pass(200);
  expect(titles()).toEqual(["Question"]);
});

test("a sheet inside another opens over it", () => {
  renderOnPhone(
    <Sheets initial={["Obstacle"]}>
      <Sheets initial={["Anchor"]} />
    </Sheets>,
  );
  expect(titles()).toEqual(["Obstacle", "Anchor"]);
});

test("a failure is shown whole over an open sheet, for long enough to be read", () => {
  renderOnPhone(
    <Sheets initial={["Menu"]}>
      <Text>Export</Text>
    </Sheets>,
  );
  const text = "Clue des Hirondelles was not downloaded. The server cannot be reached from here.";
  const banner = () => within(presented()[0]).queryByText(text, { includeHiddenElements: true });
  act(() => toast("Saved"));
  act(() => toast(text, "error"));
  expect(Burnt.toast.mock.calls.map(([{ title }]) => title)).toEqual(["Saved"]);
  pass(7000);
  expect(banner().props.numberOfLines).toBeUndefined();
  pass(2000);
  expect(banner()).toBeNull();
});
