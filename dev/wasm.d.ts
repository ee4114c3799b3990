/** Metro resolves an imported WebAssembly file to the id of its asset. */
declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
