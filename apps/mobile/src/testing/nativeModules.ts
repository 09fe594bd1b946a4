// Only native code is replaced. MMKV and the file system bring in-memory stand-ins of their own.
process.env.EXPO_PUBLIC_SERVER_URL = "https://topo.example.test/";

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("burnt", () => ({ toast: jest.fn() }));
jest.mock("expo/fetch", () => ({
  fetch: jest.fn(() => Promise.reject(new TypeError("Network request failed"))),
}));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: () => null }));
jest.mock("expo-audio", () => {
  const player = { seekTo: jest.fn(async () => {}), play: jest.fn() };
  return { createAudioPlayer: jest.fn(() => player), setAudioModeAsync: jest.fn(async () => {}) };
});
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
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

// A phone has no Buffer. Seeing Node's, this library takes Expo's TextDecoder, which is UTF-8 only, for a full one.
jest.mock("@exodus/bytes/encoding.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual("@exodus/bytes/encoding.js");
  globalThis.Buffer = Buffer;
  return library;
});

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

// A test's "image" is a file that holds its size, such as "4000x3000". Anything else fails to open, as natively.
jest.mock("expo-image-manipulator", () => {
  const { File, Paths } = require("expo-file-system");
  const manipulate = (uri) => {
    let wanted = {};
    const context = {
      release: jest.fn(),
      resize(size) {
        wanted = size;
        return context;
      },
      async renderAsync() {
        const [wide, high] = (await new File(uri).text()).match(/^(\d+)x(\d+)$/).slice(1);
        const scale = wanted.width / wide || wanted.height / high || 1;
        const [width, height] = [wide, high].map((side) => Math.round(side * scale));
        const saveAsync = async ({ format }) => {
          const saved = new File(Paths.cache, "saved.jpg");
          saved.create();
          saved.write(`${format} ${width}x${height}`);
          return { uri: saved.uri, width, height };
        };
        return { width, height, saveAsync, release: jest.fn() };
      },
    };
    return context;
  };
  return { ImageManipulator: { manipulate: jest.fn(manipulate) }, SaveFormat: { JPEG: "jpeg" } };
});

jest.mock("expo-location", () => ({
  Accuracy: { Highest: 5 },
  PermissionStatus: { DENIED: "denied" },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, status: "undetermined" })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, status: "denied" })),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

require("react-native").Image.resolveAssetSource = () => ({ uri: "bundled", scale: 1 });

// MapLibre's own components run, down to the native views and these modules.
Object.assign(require("react-native").NativeModules, {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: () => ({ remove() {} }) },
  MLRNMapViewModule: { queryRenderedFeaturesWithBounds: jest.fn(async () => []) },
  MLRNOfflineModule: { getPacks: async () => [], setMaximumAmbientCacheSize: jest.fn() },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNNetworkModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
});
