import { coreMessages } from "@canyon-topo/core";
import { accountMessages } from "./messages/account";
import { commonMessages } from "./messages/common";
import { detailMessages } from "./messages/detail";
import { gradeMessages } from "./messages/grades";
import { libraryMessages } from "./messages/library";
import { mapMessages } from "./messages/map";
import { overviewMessages } from "./messages/overview";
import { searchMessages } from "./messages/search";

export const appMessages = {
  ...coreMessages,
  account: accountMessages,
  common: commonMessages,
  detail: detailMessages,
  grades: gradeMessages,
  library: libraryMessages,
  map: mapMessages,
  overview: overviewMessages,
  search: searchMessages,
};
