import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../../dev/emulators/addresses.js';

const MAIL = { to: 'rojin@example.test', subject: 'کۆدەکەت: 123456', text: '123456', html: '<p>123456</p>' };

let smtpServer;
let logins;
let receivedMails;

beforeEach(async () => {
  logins = [];
  receivedMails = [];
  smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      logins.push({ username, password });
      callback(null, { user: username });
    },
    async onData(stream, session, callback) {
      const { subject, text } = await simpleParser(stream);
      receivedMails.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), subject, text });
      callback();
    },
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
});

afterEach(() => new Promise((resolve) => smtpServer.close(resolve)));

async function createMailer(options) {
  const { createSmtpMailer } = await testHost.importModule('functions/src/adapters/smtpMailer.js');
  const { port } = smtpServer.server.address();
  const account = { user: 'agadar', password: 'test-password', from: 'Agadar <sign-in@agadar.test>' };
  return createSmtpMailer({ host: LOOPBACK_HOST, port, ...account, ...options });
}

it('authenticates with the configured account', async () => {
  const mailer = await createMailer({ requireTls: false });

  await mailer.send(MAIL);

  expect(logins).toEqual([{ username: 'agadar', password: 'test-password' }]);
});

it('delivers a mail with a non-Latin subject', async () => {
  const mailer = await createMailer({ requireTls: false });

  await mailer.send(MAIL);

  expect(receivedMails).toEqual([{ recipients: [MAIL.to], subject: MAIL.subject, text: MAIL.text }]);
});

it('by default sends neither the password nor the mail to a server without TLS', async () => {
  const mailer = await createMailer();

  await expect(mailer.send(MAIL)).rejects.toMatchObject({ code: 'ETLS' });

  expect({ logins, receivedMails }).toEqual({ logins: [], receivedMails: [] });
});
