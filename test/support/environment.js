const {TestEnvironment} = require('jest-environment-node');

/** onnxruntime-node checks its tensors against the outer realm's array types. */
module.exports = class extends TestEnvironment {
  constructor(...args) {
    super(...args);
    Object.assign(this.global, {Float32Array, BigInt64Array, ArrayBuffer});
  }
};
