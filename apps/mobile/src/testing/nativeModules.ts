// Only native code is replaced. MMKV and the file system bring in-memory stand-ins of their own.
process.env.EXPO_PUBLIC_SERVER_URL = "https://topo.example.test/";

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("burnt", () => ({ toast: jest.fn() }));
jest.mock("expo/fetch", () => ({
  fetch: jest.fn(() => Promise.reject(new TypeError("Network request failed"))),
}));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItem: jest.fn((key) => keychain.get(key) ?? null),
    setItem: jest.fn((key, value) => void keychain.set(key, value)),
  };
});

jest.mock("expo-crypto", () => {
  const { webcrypto, randomUUID } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, Buffer.from(bytes)),
    randomUUID,
  };
});

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
