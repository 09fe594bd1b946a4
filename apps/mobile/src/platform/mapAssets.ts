import type { MapIcon } from "@canyon-topo/core/mapStyle";

export const MAP_ICONS: Record<MapIcon, number> = {
  arrow: require("../../assets/map/arrow.png"),
  carPark: require("../../assets/map/carPark.png"),
  cut: require("../../assets/map/cut.png"),
  end: require("../../assets/map/end.png"),
  grid: require("../../assets/map/grid.png"),
  heading: require("../../assets/map/heading.png"),
  peak: require("../../assets/map/peak.png"),
  pin: require("../../assets/map/pin.png"),
  "poi-exit": require("../../assets/map/poi-exit.png"),
  "poi-other": require("../../assets/map/poi-other.png"),
  "poi-parking": require("../../assets/map/poi-parking.png"),
  "poi-shelter": require("../../assets/map/poi-shelter.png"),
  "poi-spring": require("../../assets/map/poi-spring.png"),
  "poi-viewpoint": require("../../assets/map/poi-viewpoint.png"),
  publicCarPark: require("../../assets/map/publicCarPark.png"),
  start: require("../../assets/map/start.png"),
  target: require("../../assets/map/target.png"),
  vertex: require("../../assets/map/vertex.png"),
};

/** The label font, by range of code points: Latin with its extensions, Greek, Cyrillic and punctuation. */
export const FONT_RANGES: Record<string, number> = {
  "0-255": require("../../../../node_modules/smp-noto-glyphs/fixtures/glyphs/0-255.pbf"),
  "256-511": require("../../../../node_modules/smp-noto-glyphs/fixtures/glyphs/256-511.pbf"),
  "512-767": require("../../../../node_modules/smp-noto-glyphs/fixtures/glyphs/512-767.pbf"),
  "768-1023": require("../../../../node_modules/smp-noto-glyphs/fixtures/glyphs/768-1023.pbf"),
  "1024-1279": require("../../../../node_modules/smp-noto-glyphs/fixtures/glyphs/1024-1279.pbf"),
  "7680-7935": require("../../../../node_modules/smp-noto-glyphs/fixtures/glyphs/7680-7935.pbf"),
  "8192-8447": require("../../../../node_modules/smp-noto-glyphs/fixtures/glyphs/8192-8447.pbf"),
};
