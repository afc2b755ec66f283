import type { MailMessage } from '@alcove/server/services/mail/mailer';

export interface WorkbenchState {
  apiUrl: string;
  phoneOrigin: string;
  inbox: MailMessage[];
  controls: { label: string; hint?: string; options: readonly string[]; value: string }[];
}
