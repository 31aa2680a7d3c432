declare module '*.gdz' {
  /** The id under which Metro registers the bundled asset. */
  const assetId: number;
  export default assetId;
}

declare module '*.bin' {
  const assetId: number;
  export default assetId;
}
