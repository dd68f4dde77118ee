/** Metro bundles a WebAssembly file as an asset, and the import is its module id. */
declare module "*.wasm" {
  const moduleId: number;
  export default moduleId;
}
