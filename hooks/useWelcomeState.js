import { useStoredState } from './useStoredState.js';

export function useWelcomeState() {
  const [isWelcomeCompleted, setIsWelcomeCompleted, isLoaded] = useStoredState('isWelcomeCompleted', false);
  return { isWelcomeCompleted, isLoaded, completeWelcome: () => setIsWelcomeCompleted(true) };
}
