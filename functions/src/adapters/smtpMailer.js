const IMPLICIT_TLS_PORT = 465;

/** Shorter than a callable's 60 s timeout, so the handler can still roll back a send that hangs. */
const SMTP_TIMEOUT_MS = 10_000;

/** With `requireTls`, `send` rejects before it transmits the password or the mail to a server that offers no TLS. */
export function createSmtpMailer({ host, port, user, password, from, requireTls = true }) {
  const transportOptions = {
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: requireTls,
    auth: user ? { user, pass: password } : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };

  return {
    async send({ to, subject, text, html }) {
      const { createTransport } = await import('nodemailer');
      // nodemailer parses a string as an address list; an object is always one recipient.
      await createTransport(transportOptions).sendMail({ from, to: { name: '', address: to }, subject, text, html });
    },
  };
}
