import { createTransport } from "nodemailer";
import type { Mailer } from "./context";

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(url);
  return {
    async send({ to, subject, text }) {
      // As a string, the address would be read as a list of recipients.
      await transport.sendMail({
        from,
        to: { name: "", address: to },
        subject,
        text,
      });
    },
  };
}
