import { coreMessages } from "@canyon-topo/core";
import { commonMessages } from "./messages/common";

export const appMessages = {
  ...coreMessages,
  common: commonMessages,
};
