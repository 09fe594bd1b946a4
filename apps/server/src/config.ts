import { existsSync, statSync } from "node:fs";
import { isIP } from "node:net";
import { resolve } from "node:path";
import { emailSchema } from "@canyon-topo/core";
import * as z from "zod";
import { WEB_DIR } from "./resources";

const LOG_LEVELS = ["silent", "error", "warn", "info", "debug"] as const;

export const DEFAULT_MAIL_FROM = "Canyon Topo <no-reply@localhost>";

export type Config = {
  dev: boolean;
  dataDir: string;
  webDir: string;
  /** Null for the embedded database. */
  databaseUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  moderators: ReadonlySet<string>;
  operatorContact: string | null;
  /** The phone apps that may open this server's links. */
  iosAppId: string | null;
  androidApp: { packageName: string; certificates: string[] };
  /** The proxies whose forwarding headers are believed. */
  trustProxy: string[];
  logLevel: (typeof LOG_LEVELS)[number];
  /** An http(s) URL or an absolute path. Null when off. */
  basemap: string | null;
  terrain: string | null;
  weatherUrl: string | null;
};

const isWebUrl = (value: string): boolean => /^https?:\/\//i.test(value) && URL.canParse(value);
const unlessOff = (value: string): string | null => (value === "off" ? null : value);

function urlOf(scheme: RegExp, example: string): z.ZodOptional<z.ZodString> {
  return z
    .string()
    .refine((url) => scheme.test(url) && URL.canParse(url), `must be a URL such as ${example}`)
    .optional();
}

function listOf(accepts: (item: string) => boolean, what: string): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .default("")
    .transform((list) => list.toLowerCase().match(/[^,\s]+/g) ?? [])
    .refine((items) => items.every(accepts), `must be ${what}, separated by commas`);
}

function archive(fallback: string): z.ZodType<string | null, string | undefined> {
  return z
    .string()
    .default(fallback)
    .refine(
      (place) => place === "off" || isWebUrl(place) || (existsSync(place) && statSync(place).isFile()),
      'must be a PMTiles file that exists, an http(s) URL, or "off"',
    )
    .transform((place) => (isWebUrl(place) ? place : unlessOff(place) && resolve(place)));
}

function isNetwork(network: string): boolean {
  const [, address = "", prefix = "1"] = /^([^/]+)(?:\/(\d+))?$/.exec(network) ?? [];
  const family = isIP(address);
  return network === "loopback" || (family > 0 && +prefix > 0 && +prefix <= (family === 4 ? 32 : 128));
}

const settingsSchema = z.object({
  DATABASE_URL: urlOf(/^postgres(ql)?:\/\//, "postgres://user:password@host/database"),
  SMTP_URL: urlOf(/^smtps?:\/\/./, "smtps://user:password@host:465"),
  MAIL_FROM: z
    .string()
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/, "must be an address, or Name <address>")
    .default(DEFAULT_MAIL_FROM),
  MODERATORS: listOf((email) => emailSchema.safeParse(email).success, "e-mail addresses"),
  OPERATOR_CONTACT: z.string().max(1000, "must be at most 1,000 characters").optional(),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}\.[\w.-]+$/,
      "must be a team id and a bundle id, such as ABCDE12345.org.canyontopo.app",
    )
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "must be a package name, such as org.canyontopo.app")
    .default("org.canyontopo.app"),
  ANDROID_CERT_SHA256: listOf((item) => /^[\da-f]{2}(:[\da-f]{2}){31}$/.test(item), "fingerprints (AB:CD:…)"),
  TRUST_PROXY: listOf(isNetwork, 'IP addresses, CIDR ranges or "loopback"'),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).optional(),
  BASEMAP: archive("https://data.source.coop/protomaps/openstreetmap/v4.pmtiles"),
  TERRAIN: archive("https://download.mapterhorn.com/planet.pmtiles"),
  WEATHER_URL: z
    .string()
    .default("https://api.open-meteo.com/v1/forecast")
    .refine((url) => url === "off" || isWebUrl(url), 'must be an http(s) URL, or "off"')
    .transform(unlessOff),
});

/** Throws one line that names every bad setting. Values are not repeated in it: they may hold passwords. */
export function readConfig(
  env: Record<string, string | undefined>,
  { dev = false, data = "data" }: { dev?: boolean; data?: string } = {},
): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join("; "));
  return {
    dev,
    dataDir: resolve(data),
    webDir: WEB_DIR,
    databaseUrl: settings.DATABASE_URL ?? null,
    smtpUrl: settings.SMTP_URL ?? null,
    mailFrom: settings.MAIL_FROM,
    moderators: new Set(settings.MODERATORS),
    operatorContact: settings.OPERATOR_CONTACT ?? null,
    iosAppId: settings.IOS_APP_ID ?? null,
    androidApp: {
      packageName: settings.ANDROID_PACKAGE,
      certificates: settings.ANDROID_CERT_SHA256.map((fingerprint) => fingerprint.toUpperCase()),
    },
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL ?? (dev ? "warn" : "info"),
    basemap: settings.BASEMAP,
    terrain: settings.TERRAIN,
    weatherUrl: settings.WEATHER_URL,
  };
}
