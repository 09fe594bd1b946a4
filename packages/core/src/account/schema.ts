import * as z from "zod";
import { refusal, text } from "../contract/fields";
import { doneReplySchema } from "../contract/replies";

const ROLES = ["canyoner", "moderator"] as const;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const nicknameSchema = text(30, 3).refine(
  // A nickname is public, and autofill readily puts an e-mail address in it.
  (nickname) => !/\S@\S+\.\S/.test(nickname.slice(0, 30)),
  refusal("field.format.nickname"),
);

/** What anyone may know of a user. */
export const personSchema = z.object({ id: z.string(), nickname: z.string() });
export type Person = z.infer<typeof personSchema>;

export const userSchema = personSchema.extend({
  /** False while the nickname is the generated one. */
  nicknameChosen: z.boolean(),
  role: z.enum(ROLES),
  createdAt: z.string(),
  /** Present while a moderator bars this user from posting. */
  banReason: z.string().optional(),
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

/** "keep" leaves published canyons in the guide, unsigned. Drafts and reports go either way. */
export const accountDeletionSchema = z.object({ canyons: z.enum(["keep", "delete"]).default("keep") });

export const blockListSchema = doneReplySchema.extend({ blocked: z.array(personSchema) });

/** Who runs this server. `contact` is plain text, and null when the operator has set none. */
export const operatorSchema = doneReplySchema.extend({ contact: z.string().nullable() });
