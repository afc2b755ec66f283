import type { Mailer, MailMessage } from '@alcove/server/services/mail/mailer';

/** Keeps mail in memory instead of sending it. */
export class Inbox implements Mailer {
  /** Newest first. */
  readonly messages: MailMessage[] = [];

  sendMail(message: MailMessage): Promise<void> {
    this.messages.unshift(message);
    return Promise.resolve();
  }

  getLatestCode(email: string): string {
    const code = this.messages.find(({ to }) => to === email)?.subject.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`no sign-in code was mailed to ${email}`);
    return code;
  }
}
