import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MailDev } from 'maildev';

const HOST = '127.0.0.1';

export interface MailInbox {
  smtpUrl: string;
  /** The page that shows the received mail. Absent without `webPort`. */
  webUrl: string | undefined;
  /** Returns the messages to `email`, oldest first. */
  listMessages(email: string): Promise<{ subject: string; text?: string }[]>;
  /** Returns the code in the subject of the latest message to `email`. */
  readSignInCode(email: string): Promise<string>;
  stopServer(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps what it receives. Port 0 selects a free port. */
export async function startMailInbox({ webPort }: { webPort?: number } = {}): Promise<MailInbox> {
  const mailDirectory = await mkdtemp(path.join(tmpdir(), 'guide-inbox-'));
  const mailDev = new MailDev({
    ip: HOST,
    smtp: 0,
    webIp: HOST,
    web: webPort ?? 0,
    disableWeb: webPort === undefined,
    mailDirectory,
    silent: true,
  });
  const { smtp, api } = await mailDev.start();

  async function listMessages(email: string) {
    const messages = await smtp.getAllEmails();
    return messages.filter((message) => message.to.some(({ address }) => address === email));
  }

  return {
    smtpUrl: `smtp://${HOST}:${smtp.getPort()}?ignoreTLS=true`,
    webUrl: api && `http://${HOST}:${api.getPort()}`,
    listMessages,
    async readSignInCode(email) {
      const code = (await listMessages(email)).at(-1)?.subject.match(/\d{6,}/)?.[0];
      if (code === undefined) throw new Error(`The inbox has no sign-in code for ${email}`);
      return code;
    },
    async stopServer() {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
