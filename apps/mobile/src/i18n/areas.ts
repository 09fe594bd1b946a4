import { coreMessages } from "@canyon-topo/core";
import { accountMessages } from "./messages/account";
import { commonMessages } from "./messages/common";
import { contributionsMessages } from "./messages/contributions";
import { detailMessages } from "./messages/detail";
import { editorMessages } from "./messages/editor";
import { gradeMessages } from "./messages/grades";
import { libraryMessages } from "./messages/library";
import { mapMessages } from "./messages/map";
import { overviewMessages } from "./messages/overview";
import { searchMessages } from "./messages/search";

export const appMessages = {
  ...coreMessages,
  account: accountMessages,
  common: commonMessages,
  contributions: contributionsMessages,
  detail: detailMessages,
  editor: editorMessages,
  grades: gradeMessages,
  library: libraryMessages,
  map: mapMessages,
  overview: overviewMessages,
  search: searchMessages,
};
