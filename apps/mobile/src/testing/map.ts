import { act, fireEvent, screen } from "@testing-library/react-native";

const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 500 } };
const patient = { timeout: 30_000 };

/** Does the native side's part for a map on screen: gives it a size and loads its style. Resolves to its native view. */
export async function layOutMap() {
  for (const id of ["map-frame", "map-view"]) {
    fireEvent(await screen.findByTestId(id, {}, patient), "layout", { nativeEvent });
  }
  const map = await screen.findByTestId("map");
  await act(async () => map.props.onDidFinishLoadingStyle({ nativeEvent: null }));
  return map;
}
