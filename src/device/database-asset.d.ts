declare module '*.db' {
  /** Metro's identifier of the bundled file, for `Asset.fromModule`. */
  const assetId: number;
  export default assetId;
}
