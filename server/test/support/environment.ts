/** A complete configuration except DATABASE_URL. The `.invalid` hosts are placeholders to override. */
export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://api.laneside.test',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Laneside <no-reply@laneside.test>',
  FEED_URL: 'http://feed.invalid',
  FEED_TOKEN: 'test-token',
  FEED_REQUESTS_PER_MINUTE: '1000000000',
  MEDIA_HOSTS: '127.0.0.1',
  PORT: '0',
  RATE_LIMIT_PER_MINUTE: '1000000000',
};
