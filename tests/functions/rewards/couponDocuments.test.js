import fc from 'fast-check';

// Santiago, Beirut and Havana change their clocks at midnight.
const TIME_ZONES = ['Asia/Baghdad', 'Europe/Berlin', 'America/Santiago', 'Asia/Beirut', 'America/Havana'];

function formatLocalDate(timeMs, timeZone) {
  return new Date(timeMs).toLocaleDateString('sv', { timeZone });
}

it('expires a coupon at the first instant after validUntil in its time zone', async () => {
  const { calculateExpiresAtMs } = await testHost.importModule('functions/src/rewards/couponDocuments.js');
  const dateArbitrary = fc.nat(730).map((dayIndex) => formatLocalDate(Date.UTC(2027, 0, 1 + dayIndex), 'UTC'));
  const examples = [
    ['2027-04-03', 'America/Santiago'],
    ['2027-09-04', 'America/Santiago'],
    ['2027-09-05', 'America/Santiago'],
    ['2027-10-31', 'Europe/Berlin'],
  ];

  fc.assert(
    fc.property(dateArbitrary, fc.constantFrom(...TIME_ZONES), (validUntil, timeZone) => {
      const expiresAtMs = calculateExpiresAtMs({ validUntil, timeZone });

      expect(formatLocalDate(expiresAtMs - 1, timeZone)).toBe(validUntil);
      expect(formatLocalDate(expiresAtMs, timeZone)).not.toBe(validUntil);
    }),
    { examples },
  );
});
