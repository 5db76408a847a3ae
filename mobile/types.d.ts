/** A bundled file, as a source for expo-image, expo-audio or expo-font. */
type BundledAsset = number;

declare module '*.svg' {
  const asset: BundledAsset;
  export default asset;
}

declare module '*.png' {
  const asset: BundledAsset;
  export default asset;
}

declare module '*.wav' {
  const asset: BundledAsset;
  export default asset;
}
