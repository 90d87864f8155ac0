declare module '*.png' {
  /** Metro's identifier of a bundled image. */
  const assetId: number;
  export default assetId;
}
