import * as z from "zod";

export const API_VERSION = 1;

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  problems: z.array(z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The reply of a request that has nothing more to say. */
export const doneReplySchema = z.object({ version: z.int() });

export const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(200).optional(),
});

export const pageReplySchema = z.object({ version: z.int(), next: z.string().nullable() });
