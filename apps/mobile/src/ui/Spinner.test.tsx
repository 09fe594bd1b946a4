import { screen } from "@testing-library/react-native";
import { renderOnPhone } from "@/testing/render";
import { Spinner } from "./Spinner";

test("a spinner's label is on a View, since the native indicator would drop it", () => {
  renderOnPhone(
    <>
      <Spinner label="Loading" />
      <Spinner />
    </>,
  );
  expect(screen.getByRole("progressbar", { name: "Loading" }).type).toBe("View");
  expect(screen.getAllByRole("progressbar")).toHaveLength(1);
});
