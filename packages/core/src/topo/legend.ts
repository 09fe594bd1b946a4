import { mdiAlert, mdiTextBoxOutline } from "@mdi/js";
import { ANCHORS, OBSTACLE_TYPES } from "../canyon/obstacle";
import type { Translate } from "../messages/translate";
import { OBSTACLE_ICONS } from "./icons";
import { disc, icon, type Label, line, type Picture, type Point, type Shape, shift } from "./marks";
import { type Basin, bedBetween, drawBasin, FACE, floorOf, SLOPE, STREAM, UNKNOWN_FACE } from "./relief";
import * as symbols from "./symbols";

export const LEGEND_SAMPLE = { width: 36, height: 24 };
type LegendEntry = Picture & { text: string };

const centre: Point = [18, 12];
const entry = (text: string, shapes: Shape[], labels: Label[] = []): LegendEntry => ({
  text,
  shapes,
  labels,
});

export const topoLegend = (t: Translate): LegendEntry[] => [
  ...OBSTACLE_TYPES.map((type) =>
    entry(t(`canyon.type.${type}`), [icon(OBSTACLE_ICONS[type], centre, 20, "primary")]),
  ),
  ...profileLegend(t),
  entry(t("topo.legend.note"), [icon(mdiTextBoxOutline, centre, 16, "primary")]),
];

/** Each sign of the profile, drawn by the code that draws it there. */
export function profileLegend(t: Translate): LegendEntry[] {
  const upright: Point[] = [
    [17, 3],
    [19, 21],
  ];
  const bed = bedBetween([6, 4], [30, 21]);
  const basin = (kind: Basin, depth: number): Shape[] =>
    drawBasin(kind, floorOf({ basinWidth: 24, depth }, [6, depth ? 12 - depth / 2 : 16]));
  return [
    entry(t("topo.legend.drop"), [line(upright, FACE)]),
    entry(t("topo.legend.unknownDrop"), [line(upright, UNKNOWN_FACE)]),
    entry(t("topo.legend.bed"), [line(shift(bed, 1.2, -1.2), STREAM), line(bed, SLOPE)]),
    entry(t("topo.legend.rope"), [line(upright, symbols.ROPE)]),
    ...ANCHORS.map((anchor) => entry(t(`canyon.anchor.${anchor}`), symbols.drawAnchor(anchor, [18, 13]))),
    entry(t("topo.legend.handline"), symbols.drawHandline([8, 9], [28, 10])),
    entry(
      t("topo.legend.bank"),
      [],
      [
        symbols.bankMark(t("topo.bankMark.left"), [0, 12]),
        symbols.bankMark(t("topo.bankMark.right"), [19, 12]),
      ],
    ),
    entry(t("canyon.pool.deep"), basin("deep", 14)),
    entry(t("canyon.pool.shallow"), basin("shallow", 6)),
    entry(t("topo.legend.unknownPool"), basin("unknown", 10)),
    entry(t("canyon.pool.none"), basin("boulders", 0)),
    entry(t("topo.legend.hazard"), [icon(mdiAlert, centre, 16, "danger")]),
    entry(t("canyon.hazard.do_not_descend"), symbols.drawNoEntry(centre)),
    entry(t("topo.legend.escape"), [
      line(
        [
          [6, 12],
          [33, 12],
        ],
        symbols.BRANCH,
      ),
      disc([6, 12], 3, "escape"),
    ]),
    entry(t("topo.legend.turn"), symbols.drawTurn(3, 34, 10)),
    entry(t("topo.legend.longWalk"), symbols.drawBreak(2, 34, 12)),
  ];
}
