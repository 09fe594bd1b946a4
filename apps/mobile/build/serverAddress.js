const EXAMPLE = "such as https://topo.example.org";

/** The server that a phone build talks to. Throws, saying what to set, unless the app could reach it. */
function serverAddress({ isRelease }) {
  const given = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!given) throw new Error(`Set EXPO_PUBLIC_SERVER_URL to your server's address, ${EXAMPLE}`);
  if (!/^https?:\/\/[^/?#@\s]+\/*$/.test(given) || !URL.canParse(given)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an address with no path, ${EXAMPLE}`);
  }
  const address = new URL(given);
  if (isRelease && address.protocol !== "https:") {
    throw new Error("EXPO_PUBLIC_SERVER_URL must start with https:// in a release, where phones refuse HTTP");
  }
  return address;
}

module.exports = { serverAddress };
