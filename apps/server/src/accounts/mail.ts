import type { Translate } from "@canyon-topo/core";
import { createTransport } from "nodemailer";
import type { Config } from "../config";
import type { ServerKey } from "../messages";
import { CODE_MINUTES } from "./codes";

type SendCode = (email: string, code: string, t: Translate<ServerKey>) => Promise<void>;

/** For each step. The app gives up on the whole request after ten seconds. */
const PATIENCE_MS = 7000;

export function createCodeSender({ smtpUrl, mailFrom, dev }: Config): SendCode {
  const transport =
    smtpUrl &&
    createTransport({
      url: smtpUrl,
      dnsTimeout: PATIENCE_MS,
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    });
  return async (email, code, t) => {
    if (dev) console.log(`Sign-in code for ${email}: ${code}`);
    if (!transport) return;
    await transport.sendMail({
      from: mailFrom,
      to: { name: "", address: email },
      subject: t("account.mail.subject", { code }),
      text: t("account.mail.body", { code, minutes: CODE_MINUTES }),
      headers: { "Auto-Submitted": "auto-generated" },
    });
  };
}
