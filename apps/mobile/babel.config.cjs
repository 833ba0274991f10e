// The app runs no worklet. expo-router's unused toolbar bundles react-native-worklets as an optional
// dependency, and the plugins would embed the source text of its functions in the bytecode.
module.exports = { presets: [['babel-preset-expo', { reanimated: false, worklets: false }]] };
