import { emailSchema } from "@canyon-topo/core";
import { Command, InvalidArgumentError } from "commander";
import { backUp } from "../backup/backup";
import { restore } from "../backup/restore";
import { readConfig } from "../config";
import { type Database, openDatabase } from "../db/database";
import { tell } from "../http/refusal";
import { translators } from "../messages";
import { exportCanyons } from "../transfer/export";
import type { OnProgress } from "../transfer/files";
import { importCanyons } from "../transfer/import";

type Options = { data: string };

const PROGRESS_EVERY_MS = 2000;

export function dataCommands(): Command[] {
  return [
    new Command("import")
      .description("add canyons from a file, all or none")
      .argument("<file.jsonl>", "canyon documents, one a line, each with its id")
      .requiredOption("--author <email>", "who will own them; the account is created if it is new", readEmail)
      .action((path: string, options: Options & { author: string }) =>
        onDatabase(options, { mustExist: false }, async (db, onProgress) => {
          const { added, unchanged } = await importCanyons(db, {
            path,
            authorEmail: options.author,
            onProgress,
            onBadLine: (line, { sentences }) =>
              console.error(`line ${line}: ${sentences.map((one) => tell(one, translators.en)).join(". ")}`),
          });
          return `Canyons imported: ${added}. Already there: ${unchanged}.`;
        }),
      ),
    new Command("export")
      .description("write every canyon, drafts included, in the form that import reads")
      .argument("<file.jsonl>")
      .action((path: string, options: Options) =>
        onDatabase(
          options,
          { mustExist: true },
          async (db, onProgress) =>
            `Canyons exported to ${path}: ${await exportCanyons(db, path, onProgress)}.`,
        ),
      ),
    new Command("backup")
      .description("write the whole database to a file, which holds e-mail addresses and the signing key")
      .argument("<file>")
      .action((path: string, options: Options) =>
        onDatabase(
          options,
          { mustExist: true },
          async (db, onProgress) => `Rows backed up to ${path}: ${await backUp(db, path, onProgress)}.`,
        ),
      ),
    new Command("restore")
      .description("fill an empty database, embedded or PostgreSQL, from a backup")
      .argument("<file>")
      .action((path: string, options: Options) =>
        onDatabase(options, { mustExist: false }, async (db, onProgress) => {
          const { rows, takenAt } = await restore(db, path, onProgress);
          return `Rows restored from the backup of ${takenAt}: ${rows}.`;
        }),
      ),
  ];
}

function readEmail(typed: string): string {
  const { data: email } = emailSchema.safeParse(typed);
  if (email) return email;
  throw new InvalidArgumentError("It must be an e-mail address.");
}

/** Prints the job's progress, and then what it returns. */
async function onDatabase(
  options: Options,
  opening: { mustExist: boolean },
  job: (db: Database, onProgress: OnProgress) => Promise<string>,
): Promise<void> {
  const db = await openDatabase(readConfig(process.env, options), opening);
  let nextAt = 0;
  const onProgress: OnProgress = (done) => {
    if (performance.now() < nextAt) return;
    nextAt = performance.now() + PROGRESS_EVERY_MS;
    console.error(`… ${done}`);
  };
  console.log(await job(db, onProgress).finally(db.close));
}
