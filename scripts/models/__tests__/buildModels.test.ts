import { InferenceSession, Tensor } from "onnxruntime-node";

import { foldBackbone } from "../foldBackbone";
import { editModel } from "../graphEditing";
import { readSourceFile, SOURCE_FILES } from "../readSourceFile";

const SIDE_PX = 64;

/** Returns the output of the detector's last Conv for a fixed pattern. */
async function runFeatureLayers(editGraph) {
  const model = editModel(readSourceFile(SOURCE_FILES.detector), (graph) => {
    const convolutions = graph.node.filter(({ opType }) => opType === "Conv");
    const [name] = convolutions.at(-1).output;
    editGraph(graph);
    graph.output = [{ name, type: { tensorType: { elemType: 1 } } }];
  });
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1 });
  const pixels = Float32Array.from({ length: 3 * SIDE_PX ** 2 }, (_, index) => Math.sin(index));
  const outputs = await session.run({ x: new Tensor("float32", pixels, [1, 3, SIDE_PX, SIDE_PX]) });
  return [...outputs[session.outputNames[0]].data];
}

it("computes the same features after the backbone is folded", async () => {
  const expected = await runFeatureLayers(() => {});

  const actual = await runFeatureLayers(foldBackbone);

  const maxError = Math.max(...actual.map((value, index) => Math.abs(value - expected[index])));
  expect(maxError / Math.max(...expected.map(Math.abs))).toBeLessThan(1e-4);
});

it("refuses a file whose SHA-256 differs from the pinned one", () => {
  const sourceFile = { ...SOURCE_FILES.dictionary, sha256: "0".repeat(64) };

  expect(() => readSourceFile(sourceFile)).toThrow("ppocr_keys_v1.txt must have SHA-256");
});
