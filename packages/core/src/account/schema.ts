import * as z from "zod";
import { refusal, text } from "../contract/fields";
import { doneReplySchema } from "../contract/replies";

export const ROLES = ["canyoner", "moderator"] as const;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const nicknameSchema = text(30, 3);

export const userSchema = z.object({
  id: z.string(),
  nickname: z.string(),
  /** False while the nickname is the generated one. */
  nicknameChosen: z.boolean(),
  role: z.enum(ROLES),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = codeRequestSchema.extend({
  // A code pasted from a mail often carries spaces.
  code: z
    .string()
    .max(32)
    .overwrite((code) => code.replace(/\s/g, ""))
    .refine((code) => /^\d{6}$/.test(code), refusal("field.format.code")),
});
export const sessionReplySchema = doneReplySchema.extend({ token: z.string(), user: userSchema });
export const userReplySchema = userSchema.extend(doneReplySchema.shape);
export const userUpdateSchema = z.object({ nickname: nicknameSchema });
