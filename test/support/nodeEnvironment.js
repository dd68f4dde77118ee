const { TestEnvironment } = require("jest-environment-node");

/** onnxruntime-node checks tensors with instanceof, so tests must share the outer realm's arrays. */
const SHARED_CONSTRUCTOR_NAMES = [
  "ArrayBuffer",
  "BigInt64Array",
  "Float32Array",
  "Int32Array",
  "Uint8Array",
];

module.exports = class SharedTypedArrayEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    for (const name of SHARED_CONSTRUCTOR_NAMES) {
      this.global[name] = globalThis[name];
    }
  }
};
