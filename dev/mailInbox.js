import { once } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from './emulators/addresses.js';

export const MAIL_INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.mailInbox}`;

/** Receives the dev functions' mail by SMTP, and serves it as JSON, oldest first, at `MAIL_INBOX_URL`. */
export async function startMailInbox({ onMail } = {}) {
  const mails = [];

  async function receiveMail(stream, session) {
    const { subject, text } = await simpleParser(stream);
    const mail = { to: session.envelope.rcptTo[0].address, subject, text };
    mails.push(mail);
    onMail?.(mail);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => receiveMail(stream, session).then(() => callback(), callback),
  });
  const httpServer = express()
    .get('/', (_request, response) => response.json(mails))
    .listen(PORTS.mailInbox, LOOPBACK_HOST);
  await Promise.all([once(httpServer, 'listening'), once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening')]);

  return function stopMailInbox() {
    smtpServer.close();
    httpServer.close();
  };
}

export async function fetchMails() {
  const response = await fetch(MAIL_INBOX_URL);
  return response.json();
}
