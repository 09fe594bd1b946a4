import * as z from "zod";

/**
 * A backup is gzipped text. Its first line is the header. Each table follows as its name, a JSON string, and then
 * its rows, one JSON object a line, as PostgreSQL's row_to_json writes them. The last line is the number of rows.
 */
export const BACKUP_FORMAT = 1;

export const headerSchema = z.object({
  canyonTopoBackup: z.int().min(1),
  /** The migration that the rows are shaped by. */
  databaseFormat: z.int().min(1),
  takenAt: z.string(),
});
export type Header = z.infer<typeof headerSchema>;
