import { canyonMessages } from "../canyon/messages";
import { fieldMessages } from "../contract/messages";

/** The messages that server and app share. */
export const coreMessages = {
  canyon: canyonMessages,
  field: fieldMessages,
};
