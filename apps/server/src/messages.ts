import {
  coreMessages,
  createTranslator,
  type KeyOf,
  type Language,
  pickLanguage,
  type Translate,
} from "@canyon-topo/core";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import { accountMessages } from "./accounts/messages";
import { guideMessages } from "./canyons/messages";
import { httpMessages } from "./http/messages";
import { mappingMessages } from "./maps/messages";
import { moderationMessages } from "./moderation/messages";
import { postingMessages } from "./reports/messages";
import { routingMessages } from "./routing/messages";
import { transferMessages } from "./transfer/messages";
import { weatherMessages } from "./weather/messages";

const serverMessages = {
  ...coreMessages,
  account: accountMessages,
  guide: guideMessages,
  http: httpMessages,
  mapping: mappingMessages,
  moderation: moderationMessages,
  posting: postingMessages,
  routing: routingMessages,
  weather: weatherMessages,
  transfer: transferMessages,
};

export type ServerKey = KeyOf<typeof serverMessages>;

export const translators: Record<Language, Translate<ServerKey>> = {
  en: createTranslator(serverMessages, "en"),
  fr: createTranslator(serverMessages, "fr"),
};

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(new Negotiator(request).languages());
}

export function translatorFor(request: FastifyRequest): Translate<ServerKey> {
  return translators[languageOf(request)];
}
