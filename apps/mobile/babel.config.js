module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    plugins: ["./build/inlineIcons.js"],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
