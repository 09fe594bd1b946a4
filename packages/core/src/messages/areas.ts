import { canyonMessages } from "../canyon/messages";
import { fieldMessages } from "../contract/messages";
import { entryMessages } from "../entry/messages";
import { gpxMessages } from "../gpx/messages";
import { reportMessages } from "../report/messages";
import { filterMessages } from "../search/messages";
import { sheetMessages } from "../sheet/messages";
import { topoMessages } from "../topo/messages";

/** The messages that server and app share. */
export const coreMessages = {
  canyon: canyonMessages,
  entry: entryMessages,
  field: fieldMessages,
  report: reportMessages,
  filter: filterMessages,
  gpx: gpxMessages,
  sheet: sheetMessages,
  topo: topoMessages,
};
