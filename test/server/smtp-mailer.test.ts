import { once } from "node:events";
import { text } from "node:stream/consumers";
import { createSmtpMailer } from "@picture-steps/server/smtp-mailer";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test } from "vitest";

const received: { to: string[]; message: string }[] = [];
const smtp = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    received.push({
      to: envelope.rcptTo.map(({ address }) => address),
      message: await text(stream),
    });
    done();
  },
});
await once(smtp.listen(0, "127.0.0.1"), "listening");
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const mailer = createSmtpMailer(
  `smtp://127.0.0.1:${smtp.server.address().port}`,
  "Steps <steps@example.org>"
);

const letter = { subject: "Your code", text: "ACF 4HJ K7M" };

test("a mail reaches an address in any script", async () => {
  await mailer.send({ to: "åsa@example.org", ...letter });
  expect(received.pop()).toEqual({
    to: ["åsa@example.org"],
    message: expect.stringMatching(
      /From: Steps <steps@example.org>.*Subject: Your code.*ACF 4HJ K7M/s
    ),
  });
});

test("an address is never read as a list of recipients", async () => {
  await expect(
    mailer.send({ to: "root,ana@example.org", ...letter })
  ).rejects.toThrow();
  expect(received).toEqual([]);
});
