const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager declares this mode for every app. Ours never uses it, and App Review asks about each. */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return mod;
  });
