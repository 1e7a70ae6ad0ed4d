import { findFreePort } from './findFreePort';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
}

export interface MailServer {
  smtpUrl: string;
  /** MailDev's web inbox. Its REST API is under `/api`. */
  inboxUrl: string;
  /** Everything received since the start, oldest first. */
  messages: ReceivedMail[];
  stop(): Promise<void>;
}

interface MailServerOptions {
  mailDirectory: string;
  inboxPort?: number;
  onMail?: (mail: ReceivedMail) => void;
}

/** Starts an SMTP server on loopback that keeps mail instead of delivering it. */
export async function startMailServer(options: MailServerOptions): Promise<MailServer> {
  const inboxPort = options.inboxPort ?? (await findFreePort());
  // MailDev can be imported only as an ES module, and this file is loaded as CommonJS.
  const { MailDev } = await import('maildev');
  const mailDev = new MailDev({
    smtp: 0,
    ip: '127.0.0.1',
    web: inboxPort,
    webIp: '127.0.0.1',
    mailDirectory: options.mailDirectory,
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  const { smtp } = await mailDev.start();
  const messages: ReceivedMail[] = [];
  smtp.on('new', (email: { to: { address: string }[]; subject: string; text?: string }) => {
    const to = email.to.map(({ address }) => address);
    const mail = { to, subject: email.subject, text: email.text ?? '' };
    messages.push(mail);
    options.onMail?.(mail);
  });
  return {
    smtpUrl: `smtp://127.0.0.1:${smtp.getAddress().port}`,
    inboxUrl: `http://127.0.0.1:${inboxPort}`,
    messages,
    stop: () => mailDev.stop(),
  };
}
