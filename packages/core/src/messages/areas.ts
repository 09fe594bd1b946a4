import { canyonMessages } from "../canyon/messages";
import { fieldMessages } from "../contract/messages";
import { gpxMessages } from "../gpx/messages";
import { reportMessages } from "../report/messages";
import { filterMessages } from "../search/messages";
import { topoMessages } from "../topo/messages";

/** The messages that server and app share. */
export const coreMessages = {
  canyon: canyonMessages,
  field: fieldMessages,
  report: reportMessages,
  filter: filterMessages,
  gpx: gpxMessages,
  topo: topoMessages,
};
