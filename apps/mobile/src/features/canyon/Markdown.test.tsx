import { fireEvent, screen } from "@testing-library/react-native";
import { Image, Linking } from "react-native";
import { renderOnPhone } from "@/testing/render";
import { Markdown } from "./Markdown";

const show = (source) => renderOnPhone(<Markdown source={source} />);

test("headings, lists and tables are native text", () => {
  show("# Approach\n\nGo **left** &amp; up\n\n4. Rappel\n7. Jump\n\n| Drop | m |\n|-|-|\n| First | 12 |");
  expect(screen.getByRole("heading", { name: "Approach" })).toBeOnTheScreen();
  for (const text of ["Go left & up", "4.", "7.", "Jump", "12"])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("HTML stays text, and an image is never fetched", () => {
  show('<img src="https://example.test/a.png" onerror="x()">\n\n![The big fall](https://example.test/b.png)');
  expect(screen.getByText(/<img src=/)).toBeOnTheScreen();
  expect(screen.getByText("The big fall")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

test("only http(s) links open", () => {
  show("[gauge](HTTPS://example.test/gauge) [bad](javascript:alert(1)) [call](tel:112) [near](/me)");
  const links = screen.getAllByRole("link");
  expect(links).toHaveLength(1);
  fireEvent.press(links[0]);
  expect(Linking.openURL).toHaveBeenCalledWith("HTTPS://example.test/gauge");
});

test.each(["Jump ~5 m or slide~8 m", "Ropes of 2*30 m or 2*40 m"])("%s is shown as it was typed", (text) => {
  show(text);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("endless nesting still shows its words", () => {
  show(`${"> ".repeat(2000)}deep`);
  expect(screen.getByText(/deep/)).toBeOnTheScreen();
});
