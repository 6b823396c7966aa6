import { once } from "es-toolkit";
import { buildServer } from "./app";
import { googleEndpoints } from "./auth/google";
import { installStarterPhotos } from "./community/starter-photos";
import { readSettings, serverSettings } from "./config";
import { openDatabase } from "./db/connection";
import { withoutQuery } from "./errors";
import { migrate } from "./migrate";
import { createSmtpMailer } from "./smtp-mailer";

async function start(): Promise<void> {
  const settings = readSettings(serverSettings);
  const { SMTP_URL, MAIL_FROM, GOOGLE_CLIENT_IDS: clientIds } = settings;
  const db = await openDatabase(settings.DATABASE_URL);
  await migrate(db);
  await installStarterPhotos({ db, mediaDir: settings.MEDIA_DIR });

  const app = await buildServer({
    db,
    jwtSecret: settings.JWT_SECRET,
    mediaDir: settings.MEDIA_DIR,
    signUpOpen: settings.SIGN_UP === "open",
    mailer:
      SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : null,
    google: clientIds ? { ...googleEndpoints, clientIds } : null,
    trustProxy: settings.TRUST_PROXY,
    logger: { level: "info" },
  });

  // Under npm, Ctrl-C arrives twice.
  const stop = once(async () => {
    await app.close();
    await db.$client.end();
  });
  process.on("SIGINT", stop).on("SIGTERM", stop);
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

start().catch((error: Error) => {
  console.error(withoutQuery(error).message);
  process.exit(1);
});
