import { waitForText } from '../sceneSteps.js';

export const scenes = [
  { name: 'welcome', path: '/', storage: { isWelcomeCompleted: false }, prepare: waitForText('welcome.description') },
  { name: 'language', path: '/settings/language', prepare: waitForText('language.title') },
  { name: 'not-found', path: '/unknown-link', prepare: waitForText('notFound.title') },
];
