// Redraws apps/mobile/assets/map. MapLibre takes bitmaps only, so the results are committed.
import * as mdi from "@mdi/js";
import sharp from "sharp";
import { ICON_DENSITY, type MapIcon } from "../packages/core/src/mapStyle/assets";

type Drawing = { size: number; shapes: string };

function glyph(path: string, box: number, size: number, paint = 'fill="#fff"'): string {
  const margin = (box - size) / 2;
  return `<path transform="translate(${margin} ${margin}) scale(${size / 24})" d="${path}" ${paint}/>`;
}

function badge(path: string, colour: string, size: number, corner = size / 2): Drawing {
  const plate = `<rect x="1" y="1" width="${size - 2}" height="${size - 2}" rx="${corner}"`;
  return {
    size,
    shapes: `${plate} fill="${colour}" stroke="#fff" stroke-width="2"/>${glyph(path, size, size * 0.6)}`,
  };
}

const outlined = (path: string, fill: string, stroke: string, size: number): Drawing => ({
  size,
  shapes: `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="1.3" stroke-linejoin="round"/>`,
});

const PIN = "M20 39C16 32 7 25 7 15a13 13 0 0 1 26 0c0 10-9 17-13 24z";

const drawings: Record<MapIcon, Drawing> = {
  start: badge(mdi.mdiFlag, "#17632F", 32),
  end: badge(mdi.mdiFlagCheckered, "#17211F", 32),
  carPark: badge(mdi.mdiParking, "#0D4A85", 30, 7),
  publicCarPark: badge(mdi.mdiParking, "#5B84B1", 16, 4),
  "poi-parking": badge(mdi.mdiParking, "#3C6C9E", 26, 6),
  "poi-spring": badge(mdi.mdiWater, "#1F7FD1", 26),
  "poi-viewpoint": badge(mdi.mdiBinoculars, "#6B4A22", 26),
  "poi-shelter": badge(mdi.mdiHome, "#6B4A22", 26),
  "poi-exit": badge(mdi.mdiExitRun, "#1E8443", 26),
  "poi-other": badge(mdi.mdiInformationVariant, "#525D5A", 26),
  cut: badge(mdi.mdiContentCut, "#B3261E", 30),
  target: badge(mdi.mdiCrosshairs, "#0B5C66", 30),
  vertex: badge("", "#17211F", 12),
  pin: {
    size: 40,
    shapes: `<path d="${PIN}" fill="#0B5C66" stroke="#fff" stroke-width="2"/>
      <g transform="translate(0 -5)">${glyph(mdi.mdiWaves, 40, 16)}</g>`,
  },
  // A line's symbols are drawn with its direction to the right.
  arrow: outlined("M2.5 2 14 8 2.5 14 5.5 8z", "#fff", "#17211F", 16),
  heading: outlined("M22 2 29 13Q22 9.5 15 13z", "#1A6FE0", "#fff", 44),
  peak: outlined("M7 2 13 12H1z", "#4A3B2A", "#fff", 14),
  // A pattern is not scaled, so this one is in pixels. Half-transparent grey suits both themes.
  grid: {
    size: 32,
    shapes: '<path d="M0 .25h32M.25 0v32" stroke="#808884" stroke-opacity=".4" stroke-width=".5"/>',
  },
};

for (const [name, { size, shapes }] of Object.entries(drawings)) {
  const pixels = size * ICON_DENSITY;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).png().toFile(`apps/mobile/assets/map/${name}.png`);
}
