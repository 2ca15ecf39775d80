/** Returns a `prepareServices` option that passes the app's calls of `functionName` to `handleCall(data, callServer)`. */
export function interceptFunction(functionName, handleCall) {
  return function prepareServices({ backend }) {
    const { callFunction } = backend;
    backend.callFunction = (calledName, data, options) => {
      const callServer = () => callFunction(calledName, data, options);
      return calledName === functionName ? handleCall(data, callServer) : callServer();
    };
  };
}
