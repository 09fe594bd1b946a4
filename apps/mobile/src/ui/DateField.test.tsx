import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderOnPhone } from "@/testing/render";
import { DateField } from "./DateField";

test("the system's calendar opens on the date, and gives a calendar date back", () => {
  const onChange = jest.fn();
  renderOnPhone(<DateField optional label="Visit" value="2020-03-29" max="2020-04-02" onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "Visit, 29 Mar 2020" }));
  const { value, maximumDate, onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
  expect([value.getDate(), maximumDate.getDate()]).toEqual([29, 2]);
  act(() => onValueChange({}, new Date(2020, 3, 1, 23, 50)));
  fireEvent.press(screen.getByRole("button", { name: "Clear the date" }));
  expect(onChange.mock.calls).toEqual([["2020-04-01"], [""]]);
});
