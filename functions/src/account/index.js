export { deleteAccount } from './deleteAccount.js';
export { exportUserData } from './exportUserData.js';
export { finishAccountDeletions } from './finishAccountDeletions.js';
