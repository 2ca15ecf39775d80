import { useRewardsRecords } from '../context/RewardsContext.jsx';

/**
 * Returns the user's redemptions, newest first. `addRedemption` and `updateRedemption` store a callable's response on
 * the phone, because the connection can drop before the listener delivers the same change.
 */
export function useRedemptions() {
  const { records: redemptions, status, retry, store } = useRewardsRecords('redemptions');

  async function addRedemption(redemption) {
    const { records, setRecords } = store.getState();
    if (!records?.some(({ id }) => id === redemption.id)) await setRecords([redemption, ...(records ?? [])]);
  }

  async function updateRedemption(redemptionId, changes) {
    const { records, setRecords } = store.getState();
    await setRecords(records.map((record) => (record.id === redemptionId ? { ...record, ...changes } : record)));
  }

  return { redemptions, status, retry, addRedemption, updateRedemption };
}
