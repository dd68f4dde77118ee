/** Metro bundles a photo as an asset, and the import is its module id. */
declare module "*.jpg" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.css";
