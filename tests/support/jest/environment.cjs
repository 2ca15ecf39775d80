const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { TestEnvironment } = require('jest-environment-node');

// Callables accept the Auth emulator's unsigned ID tokens without a revocation check, as in the Functions emulator.
process.env.FIREBASE_DEBUG_MODE = 'true';
process.env.FIREBASE_DEBUG_FEATURES = JSON.stringify({ skipTokenVerification: true });

/** Gives tests `testHost`, their access to the Jest worker's own Node context. */
module.exports = class HostEnvironment extends TestEnvironment {
  #timeouts = [];
  #isTornDown = false;

  constructor(config, context) {
    super(config, context);
    const { rootDir } = config.projectConfig;
    this.global.testHost = {
      importModule: (modulePath) => import(pathToFileURL(path.join(rootDir, modulePath))),
      networkGlobals: { fetch, Headers, Request, Response, AbortController, AbortSignal },
      usesFunctionsEmulator: process.env.TEST_BACKEND === 'functions-emulator',
    };
    this.global.setTimeout = (...timeoutArguments) => {
      const timeout = setTimeout(...timeoutArguments);
      if (this.#isTornDown) clearTimeout(timeout);
      else this.#timeouts.push(timeout);
      return timeout;
    };
  }

  /** SWR and Firebase Auth never cancel their retry and network timeouts, which would keep the worker alive. */
  teardown() {
    this.#isTornDown = true;
    this.#timeouts.forEach(clearTimeout);
    return super.teardown();
  }
};
