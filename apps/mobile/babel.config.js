module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    plugins: ["./build/inlineIcons.js"],
    env: {
      production: { plugins: ["react-native-paper/babel"] },
      // Jest runs CommonJS, where deferred code has to be required.
      test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
    },
  };
};
