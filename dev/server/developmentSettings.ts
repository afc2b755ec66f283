/** Values for the required settings that development and tests have no use for. */
export const DEVELOPMENT_SETTINGS = {
  SECRET_KEY: 'development-only-secret-key-000000',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'alcove@example.com',
};
