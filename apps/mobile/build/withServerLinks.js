const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins");
const { serverAddress } = require("./serverAddress");

// Read inside the mods, which the web build never runs. Neither system verifies a host over plain HTTP.
function linkHost() {
  const { protocol, hostname } = serverAddress({ isRelease: false });
  return protocol === "https:" ? hostname : null;
}

function claimOnIos(config) {
  const host = linkHost();
  if (host) config.modResults["com.apple.developer.associated-domains"] = [`applinks:${host}`];
  return config;
}

function claimOnAndroid(config) {
  const host = linkHost();
  const filter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: { scheme: "https", host, pathPrefix: "/canyon/" },
  };
  const android = { intentFilters: host ? [filter] : [] };
  config.modResults = AndroidConfig.IntentFilters.setAndroidIntentFilters({ android }, config.modResults);
  return config;
}

/** Has the app open the links to canyons on its server. */
module.exports = (config) => withAndroidManifest(withEntitlementsPlist(config, claimOnIos), claimOnAndroid);
