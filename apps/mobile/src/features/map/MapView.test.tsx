import { canyonBbox } from "@canyon-topo/core";
import { line, places } from "@canyon-topo/core/testing/canyons";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import * as Location from "expo-location";
import { NativeModules } from "react-native";
import { downloads } from "@/features/library/downloads";
import frozen from "@/storage/frozen/downloads.1.json";
import { simulateGps } from "@/testing/gps";
import { layOutMap } from "@/testing/map";
import { answerRequests } from "@/testing/network";
import { renderOnPhone } from "@/testing/render";
import { lastToast } from "@/testing/toasts";
import { MapView } from "./MapView";

// The screen is always in front.
jest.mock("expo-router", () => ({
  useFocusEffect: (effect) => require("react").useEffect(effect, [effect]),
}));

const { MLRNCameraModule, MLRNMapViewModule, MLRNOfflineModule } = NativeModules;
const canyon = {
  ...places,
  tracks: [{ segment: "descent", points: line(places.start, places.end), breaks: [5] }],
};
const drawn = (id) =>
  JSON.parse(
    screen.UNSAFE_root.find((node) => node.type === "MLRNGeoJSONSource" && node.props.id === id).props.data,
  ).features;
const cameraStops = () => MLRNCameraModule.setStop.mock.calls.map(([, stop]) => stop);
const tap = (map) =>
  act(async () => map.props.onPress({ nativeEvent: { lngLat: [7.2, 44.2], point: [50, 80] } }));

beforeEach(() => {
  jest.clearAllMocks();
});

// A server that accepts, and says nothing for as long as the tests run.
let hangUp = () => {};
const silence = new Promise((resolve) => {
  hangUp = resolve;
});
answerRequests(() => silence);
afterAll(() => hangUp());

test("a downloaded canyon draws from its files and asks for no permission", async () => {
  simulateGps("undetermined");
  const maps = ["vector", "terrain"].map((kind, at) => ({
    ...frozen.data.maps[0],
    kind,
    sha256: `${at}`.repeat(64),
  }));
  downloads.put("one", { ...frozen.data, canyonId: "one", maps, tileRegion: canyonBbox(canyon, 2000) });
  renderOnPhone(<MapView canyon={canyon} />);
  const map = await layOutMap();

  const archive = (at) => `pmtiles://${Paths.document.uri}maps/${maps[at].sha256}.pmtiles`;
  expect(JSON.parse(map.props.mapStyle).sources).toEqual({
    "package-vector": { type: "vector", url: archive(0) },
    "package-terrain": { type: "raster-dem", url: archive(1), encoding: "terrarium", tileSize: 512 },
  });
  expect(drawn("tracks").map(({ properties }) => properties.kind)).toEqual(["descent", "gap"]);
  expect(drawn("landmarks").map(({ properties }) => properties.label)).toEqual(["Car park", "Start", "End"]);
  expect(MLRNOfflineModule.setMaximumAmbientCacheSize).toHaveBeenCalledWith(100_000_000);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  act(() => downloads.remove("one"));
});

test("a tap gives the place, the pins under it, or a closer look at a cluster", async () => {
  const [onPress, onPressPins] = [jest.fn(), jest.fn()];
  renderOnPhone(
    <MapView pins={[{ id: "a", name: "A", start: places.start }]} {...{ onPress, onPressPins }} />,
  );
  const map = await layOutMap();
  await tap(map);
  expect(onPress.mock.calls).toEqual([[{ lat: 44.2, lng: 7.2 }]]);

  const geometry = { type: "Point", coordinates: [7.3, 44.3] };
  const under = (...all) =>
    MLRNMapViewModule.queryRenderedFeaturesWithBounds.mockResolvedValueOnce(
      all.map((properties) => ({ geometry, properties })),
    );
  under({ id: "a" }, { id: "b" }, { id: "a" });
  await tap(map);
  expect(onPressPins.mock.calls).toEqual([[["a", "b"]]]);
  under({ point_count: 12 });
  await tap(map);
  expect(cameraStops()).toMatchObject([{ center: [7.3, 44.3], zoom: 17.5 }]);
});

test("the camera follows the position until the map is dragged, and again on request", async () => {
  const gps = simulateGps();
  renderOnPhone(<MapView canyon={canyon} follow />);
  const map = await layOutMap();
  act(() => gps.move({ lat: 44.101, lng: 7.101, heading: 40, speed: 1 }));
  expect(drawn("position")).toMatchObject([
    { geometry: { coordinates: [7.101, 44.101] }, properties: { heading: 40 } },
  ]);

  act(() =>
    map.props.onRegionIsChanging({ nativeEvent: { center: [7.2, 44.2], zoom: 16, userInteraction: true } }),
  );
  act(() => gps.move({ lat: 44.102, lng: 7.102 }));
  expect(cameraStops()).toMatchObject([{ center: [7.101, 44.101], zoom: 15 }]);

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "My position" })));
  act(() => gps.move({ lat: 44.103, lng: 7.103 }));
  expect(cameraStops().at(-1)).toMatchObject({ center: [7.103, 44.103], zoom: 16 });
});

test("a refused position is explained", async () => {
  simulateGps("undetermined", "denied");
  renderOnPhone(<MapView canyon={canyon} />);
  await layOutMap();
  fireEvent.press(screen.getByRole("button", { name: "My position" }));
  await waitFor(() => expect(lastToast()).toMatch(/^Enable location/));
  expect(cameraStops()).toEqual([]);
});

test("a map that fails gives way to distances and bearings, and an old position says its age", async () => {
  const gps = simulateGps();
  renderOnPhone(<MapView canyon={{ start: places.start, departureParking: { lat: 44.1, lng: 7.105 } }} />);
  const map = await layOutMap();
  act(() => map.props.onDidFailLoadingMap({ nativeEvent: null }));
  for (const words of [/from: Departure car park/, "44.11000, 7.10500", "1.1 km", "0° N"])
    screen.getByText(words);

  act(() => gps.move({ lat: 44.11, lng: 7.11, time: Date.now() - 600_000 }));
  for (const words of [/from your position/, "400 m", "270° W"]) screen.getByText(words);
  await screen.findByText(/^Last position/);
});
