import { useStoredState } from './useStoredState.js';

const DEFAULT_SETTINGS = { isEnabled: true, hiddenCategories: [] };

/** Returns the remembered choices of the layers sheet. `partner` counts as a category. */
export function usePoiLayerSettings() {
  const [settings, setSettings, isLoaded] = useStoredState('poiLayer', DEFAULT_SETTINGS);

  function setCategoryVisible(category, isVisible) {
    const otherCategories = settings.hiddenCategories.filter((hiddenCategory) => hiddenCategory !== category);
    setSettings({ ...settings, hiddenCategories: isVisible ? otherCategories : [...otherCategories, category] });
  }

  return {
    ...settings,
    isLoaded,
    setCategoryVisible,
    setEnabled: (isEnabled) => setSettings({ ...settings, isEnabled }),
  };
}
