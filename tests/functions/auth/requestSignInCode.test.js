import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { backend, callFunction, createTestUser, listDocuments } from '../../support/backend.js';
import { createTestEmail, requestChallenge } from '../../support/signIn.js';

function requestCode(email, language = 'en') {
  return callFunction(null, 'requestSignInCode', { email, language });
}

function rejectNextMail(error = new Error('Connection refused')) {
  jest.spyOn(backend.dependencies.mailer, 'send').mockRejectedValueOnce(error);
}

describe('the mail', () => {
  it('goes to the address without its case and spaces', async () => {
    await requestCode('  Rojin.Ali @Example. TEST ');

    expect(backend.sentMails).toMatchObject([{ to: 'rojin.ali@example.test' }]);
  });

  it('is written in the requested language', async () => {
    const { code } = await requestChallenge(createTestEmail(), 'de');

    expect(backend.sentMails[0].subject).toBe(`${code} ist dein Agadar-Code`);
  });

  it('keeps the code left to right in a right-to-left language', async () => {
    const { code } = await requestChallenge(createTestEmail(), 'ku');

    expect(backend.sentMails[0].html).toMatch(new RegExp(`dir="rtl".*dir="ltr"[^>]*>${code}<`, 's'));
  });
});

it('stores a hash in place of the code', async () => {
  const email = createTestEmail();

  const { challengeId } = await requestChallenge(email);

  expect(await listDocuments('signInCodes')).toEqual([
    {
      id: challengeId,
      email,
      language: 'en',
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      expiresAt: expect.anything(),
    },
  ]);
});

it('stores neither the e-mail address nor the IP address in the rate limits', async () => {
  await requestCode(createTestEmail());

  expect(JSON.stringify(await listDocuments('rateLimits'))).not.toMatch(/example\.test|127\.0\.0\.1/);
});

it('responds alike for a known and an unknown address', async () => {
  const user = await createTestUser();
  const expectedResponse = { challengeId: expect.stringMatching(/^[0-9a-f-]{36}$/) };

  expect(await requestCode(user.email)).toEqual(expectedResponse);
  expect(await requestCode(createTestEmail())).toEqual(expectedResponse);
});

describe('the send limits', () => {
  const email = 'driver@example.test';

  beforeEach(() => backend.clock.setNowMs(Date.UTC(2027, 0, 1)));

  it('refuse a second mail within 60 s', async () => {
    await requestCode(email);
    backend.clock.advanceMs(59_000);

    await expect(requestCode(email.toUpperCase())).rejects.toMatchObject({
      reason: 'rate_limited',
      details: { retryAfterMs: 1000 },
    });
  });

  it('allow a second mail after 60 s', async () => {
    await requestCode(email);
    backend.clock.advanceMs(60_000);

    await requestCode(email);

    expect(backend.sentMails).toHaveLength(2);
  });

  it('refuse the sixth mail to an address within an hour', async () => {
    for (let sendCount = 0; sendCount < 5; sendCount += 1) {
      await requestCode(email);
      backend.clock.advanceMs(millisecondsInMinute);
    }

    await expect(requestCode(email)).rejects.toMatchObject({ details: { retryAfterMs: 55 * millisecondsInMinute } });
  });

  it('allow 200 mails from an IP address within an hour and refuse the next', async () => {
    await requestCode(email);
    const ipAddressLimit = (await listDocuments('rateLimits')).find(({ name }) => name === 'signInIpAddress');
    const eventTimesMs = Array(199).fill(backend.clock.getNowMs());
    await backend.firestore.doc(`rateLimits/${ipAddressLimit.id}`).update({ eventTimesMs });

    await requestCode(createTestEmail());

    await expect(requestCode(createTestEmail())).rejects.toMatchObject({
      details: { retryAfterMs: millisecondsInHour },
    });
  });

  it('allow one of two simultaneous requests', async () => {
    await Promise.allSettled([requestCode(email), requestCode(email)]);

    expect(backend.sentMails).toHaveLength(1);
  });
});

describe('a failed send', () => {
  it('counts against no limit', async () => {
    rejectNextMail();

    await expect(requestCode(createTestEmail())).rejects.toMatchObject({ reason: 'mail_not_sent' });

    expect((await listDocuments('rateLimits')).flatMap((limit) => limit.eventTimesMs)).toEqual([]);
  });

  it('leaves no challenge', async () => {
    rejectNextMail();

    await expect(requestCode(createTestEmail())).rejects.toMatchObject({ reason: 'mail_not_sent' });

    expect(await listDocuments('signInCodes')).toEqual([]);
  });

  it('is logged without the address', async () => {
    const email = createTestEmail();
    rejectNextMail(Object.assign(new Error(`550 ${email} is unknown`), { code: 'EENVELOPE', responseCode: 550 }));

    await expect(requestCode(email)).rejects.toThrow();

    expect(backend.logEntries).toMatchObject([{ severity: 'error', details: { responseCode: 550 } }]);
    expect(JSON.stringify(backend.logEntries)).not.toContain(email);
  });
});

it.each([
  ['no address', { language: 'en' }],
  ['a mistyped address', { email: ['a@example.test'], language: 'en' }],
  ['two addresses', { email: 'a@example.test, b@example.test', language: 'en' }],
  ['a mail header after the address', { email: 'a@example.test\r\nBcc: b@example.test', language: 'en' }],
  ['an oversized address', { email: `${'a'.repeat(250)}@example.test`, language: 'en' }],
  ['an unknown language', { email: 'a@example.test', language: 'xx' }],
])('refuses %s', async (_description, input) => {
  await expect(callFunction(null, 'requestSignInCode', input)).rejects.toMatchObject({ reason: 'invalid_input' });
});
