const listeners = new Set();

export const netInfoMock = {
  isConnected: true,
  setConnected(isConnected) {
    netInfoMock.isConnected = isConnected;
    listeners.forEach((listener) => listener({ isConnected }));
  },
};

function addEventListener(listener) {
  listeners.add(listener);
  listener({ isConnected: netInfoMock.isConnected });
  return () => void listeners.delete(listener);
}

export default { configure: jest.fn(), addEventListener };
