/** The seeded accounts to sign in with. `npm run dev` prints each sign-in code. */
export const TEST_LOGINS = {
  driver: { uid: 'seed-driver', email: 'driver@agadar.test', displayName: 'Dilan', role: 'user' },
  moderator: { uid: 'seed-moderator', email: 'moderator@agadar.test', displayName: 'Mariam', role: 'moderator' },
};
