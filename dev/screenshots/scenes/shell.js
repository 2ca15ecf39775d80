export const scenes = [
  { name: 'welcome', path: '/', storage: { isWelcomeCompleted: false } },
  { name: 'language', path: '/settings/language' },
  { name: 'not-found', path: '/unknown-link' },
];
