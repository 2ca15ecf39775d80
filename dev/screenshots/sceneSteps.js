// A step is a function of the context that `captureScene` passes to a scene's `prepare`.

/** Returns a `prepare` function that runs `steps` in order. */
export function runSteps(...steps) {
  return async function prepareScene(context) {
    for (const step of steps) await step(context);
  };
}

function locateText({ page, t }, translationKey) {
  return page.getByText(t(translationKey), { exact: true }).filter({ visible: true }).first();
}

export function waitForText(translationKey) {
  return (context) => locateText(context, translationKey).waitFor();
}

export function scrollToText(translationKey) {
  return (context) =>
    locateText(context, translationKey).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export function pressButton(translationKey) {
  return ({ t, pressControl }) => pressControl(t(translationKey));
}

export function pressTab(translationKey) {
  return ({ t, pressControl }) => pressControl(t(translationKey), 'tab');
}

export function setOffline() {
  return ({ page }) => page.context().setOffline(true);
}

/** Makes each call of `functionName` fail as if the server were unreachable. */
export function abortCalls(functionName) {
  return ({ page }) => page.route(`**/api-${functionName}`, (route) => route.abort());
}
