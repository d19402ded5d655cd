module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }]],
  plugins: [["inline-import", { extensions: [".sql"] }]],
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
