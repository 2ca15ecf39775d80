/** Creates a PushSender that records its calls in memory. With `isFailing`, each call rejects. */
export function createFakePush({ isFailing = false } = {}) {
  const registeredTokens = [];
  const sentMessages = [];

  async function recordCall(calls, call) {
    if (isFailing) throw new Error('The fake PushSender was created with isFailing');
    calls.push(call);
  }

  return {
    registeredTokens,
    sentMessages,
    register: (token) => recordCall(registeredTokens, token),
    send: (userId, payload) => recordCall(sentMessages, { userId, payload }),
  };
}
