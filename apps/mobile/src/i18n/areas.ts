import { coreMessages } from "@canyon-topo/core";
import { accountMessages } from "./messages/account";
import { commonMessages } from "./messages/common";
import { conditionsMessages, reportFormMessages } from "./messages/conditions";
import { contributionsMessages } from "./messages/contributions";
import { detailMessages } from "./messages/detail";
import { editorMessages } from "./messages/editor";
import { emergencyMessages } from "./messages/emergency";
import { gradeMessages } from "./messages/grades";
import { legalMessages } from "./messages/legal";
import { libraryMessages } from "./messages/library";
import { mapMessages } from "./messages/map";
import { moderationMessages } from "./messages/moderation";
import { navigateMessages } from "./messages/navigate";
import { outboxMessages } from "./messages/outbox";
import { overviewMessages } from "./messages/overview";
import { privacyMessages } from "./messages/privacy";
import { recentMessages } from "./messages/recent";
import { searchMessages } from "./messages/search";
import { weatherMessages } from "./messages/weather";

export const appMessages = {
  ...coreMessages,
  account: accountMessages,
  common: commonMessages,
  contributions: contributionsMessages,
  conditions: conditionsMessages,
  detail: detailMessages,
  editor: editorMessages,
  emergency: emergencyMessages,
  grades: gradeMessages,
  legal: legalMessages,
  library: libraryMessages,
  map: mapMessages,
  moderation: moderationMessages,
  outbox: outboxMessages,
  navigate: navigateMessages,
  overview: overviewMessages,
  privacy: privacyMessages,
  reportForm: reportFormMessages,
  recent: recentMessages,
  search: searchMessages,
  weather: weatherMessages,
};
