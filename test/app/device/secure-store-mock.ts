// expo-secure-store as on an iPhone, where an entry keeps the accessibility of its first write.

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const vault = {};

beforeEach(() => {
  Object.assign(vault, {
    entries: new Map(),
    locked: false,
    writesLeft: Infinity,
  });
});

export async function setItemAsync(key, value, options) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key");
  if (value.length > 2048 || vault.writesLeft-- <= 0)
    throw new Error("Could not write");
  vault.entries.set(key, { ...options, ...vault.entries.get(key), value });
}

export async function getItemAsync(key) {
  const entry = vault.entries.get(key);
  if (!entry) return null;
  if (
    vault.locked === "since restart" ||
    (vault.locked &&
      entry.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY)
  ) {
    throw new Error("User interaction is not allowed");
  }
  return entry.value;
}

export async function deleteItemAsync(key) {
  vault.entries.delete(key);
}
