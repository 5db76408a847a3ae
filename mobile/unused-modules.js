/** Imports that libraries make for features the app does not use. Metro and Jest both answer them with nothing. */
module.exports = [
  // For expo-router's native tabs. It holds a 1 MB font.
  /^expo-symbols$/,
  // Reanimated's ready-made entering, exiting and layout effects, such as FadeIn.
  /^\.\/default(Animations|Transitions)(\/index\.js)?$/,
];
