import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. While `refusing` is set, it turns down every recipient. */
export async function startMailbox() {
  const mailbox = { mails: [], refusing: false };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) => done(mailbox.refusing ? new Error(`<${address}> is refused`) : null),
    async onData(stream, { envelope }, done) {
      const { subject, text, from } = await simpleParser(stream);
      mailbox.mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        from: from.text,
        subject,
        text,
      });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    lastCode: (email) => mailbox.mails.findLast(({ to }) => to.includes(email)).text.match(/\d{6}/)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
