// Stand-ins for the phone's app state, network and keychain.

function signal<Value>(initial: Value) {
  const listeners = new Set<(value: Value) => void>();
  const self = {
    value: initial,
    set(value: Value) {
      self.value = value;
      [...listeners].forEach((listener) => listener(value));
    },
    listen(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    reset() {
      self.value = initial;
      listeners.clear();
    },
  };
  return self;
}

const state = signal('active');
const network = signal('wifi');

export const device = {
  setAppState: (next: 'active' | 'inactive' | 'background') => state.set(next),
  setNetwork: (next: 'wifi' | 'cellular' | 'none') => network.set(next),
  keychain: new Map<string, string>(),
  keychainLocked: false,
  reset() {
    state.reset();
    network.reset();
    device.keychain.clear();
    device.keychainLocked = false;
  },
};

export const appState = {
  get currentState() {
    return state.value;
  },
  addEventListener: (event, listener) => ({
    remove: event === 'change' ? state.listen(listener) : () => {},
  }),
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    const report = (type) => listener({ type, isConnected: type !== 'none' });
    report(network.value);
    return network.listen(report);
  },
};

export const secureStore = {
  async getItemAsync(key) {
    if (device.keychainLocked) throw new Error('The keychain is locked.');
    return device.keychain.get(key) ?? null;
  },
  setItemAsync: async (key, value) => void device.keychain.set(key, value),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};
