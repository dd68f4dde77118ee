/** Metro bundles a model as an asset, and the import is its module id. */
declare module "*.onnx" {
  const moduleId: number;
  export default moduleId;
}
