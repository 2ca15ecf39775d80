import { interceptFunction } from './interceptFunction.js';

/**
 * Returns a `prepareServices` option under which the first call of `functionName` reaches the server and then fails as
 * if its response were lost. `beforeCall` runs before that request is sent.
 */
export function loseFirstResponse(functionName, beforeCall) {
  const handleCall = jest.fn((_data, callServer) => callServer());
  handleCall.mockImplementationOnce(async (_data, callServer) => {
    await beforeCall?.();
    await callServer();
    throw Object.assign(new Error(`The response of ${functionName} was lost`), { code: 'functions/deadline-exceeded' });
  });
  return interceptFunction(functionName, handleCall);
}
