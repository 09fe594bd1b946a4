import { userSchema } from "@canyon-topo/core";
import * as z from "zod";
import { secrets } from "@/platform/secrets";
import type { Format } from "@/storage/format";
import { createRecord } from "@/storage/record";

/** A user with no token is one whose session expired: what they left waiting on this device is still theirs. */
const sessionSchema = z.object({ token: z.string().nullable(), user: userSchema.nullable() });
type Session = z.infer<typeof sessionSchema>;

export const sessionFormat: Format<Session> = { name: "session", version: 1, schema: sessionSchema };

export const session = createRecord(sessionFormat, { token: null, user: null }, secrets);

const signedInUser = ({ token, user }: Session): Session["user"] => (token ? user : null);

/** Who is signed in, if anyone. */
export const useUser = (): Session["user"] => session.use(signedInUser);
