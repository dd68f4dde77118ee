import { createPixelNodes, PIXELS_INPUT } from "./createPixelNodes";
import { foldBackbone } from "./foldBackbone";
import {
  addFloats,
  addIntegers,
  createNode,
  createValueInfo,
  DataType,
  editModel,
  getIntegers,
  getNodes,
  type Graph,
  type GraphNode,
} from "./graphEditing";

const SIGNED_UNIT_NORMALIZATION = { means: [0.5, 0.5, 0.5], deviations: [0.5, 0.5, 0.5] };
const CLASS_PROBABILITIES = "softmax_11.tmp_0";

/** The source graph is opset 9, where `Slice` takes attributes. From opset 10 it takes inputs. */
function upgradeSlices(graph: Graph): void {
  for (const node of getNodes(graph, "Slice")) {
    for (const name of ["starts", "ends", "axes"]) {
      node.input.push(addIntegers(graph, getIntegers(node, name)));
    }
    node.attribute = [];
  }
}

function createInputNodes(graph: Graph): GraphNode[] {
  const emptyName = addFloats(graph, []);
  return [
    ...createPixelNodes(graph, SIGNED_UNIT_NORMALIZATION, "normalizedPlanes"),
    createNode("Cast", ["resizedShape"], "sizes", { to: DataType.INT64 }),
    createNode("Resize", ["normalizedPlanes", emptyName, emptyName, "sizes"], "x", {
      mode: "linear",
    }),
  ];
}

/** Class 0 is the CTC blank, then come the dictionary's characters, then the space. */
function createOutputNodes(graph: Graph, dictionary: string): GraphNode[] {
  const characters = ["\0", ...dictionary.replaceAll("\n", ""), " "];
  const codePoints = characters.map((character) => character.codePointAt(0) ?? 0);
  const spaceClass = addIntegers(graph, [characters.length - 1], []);
  return [
    createNode("ArgMax", [CLASS_PROBABILITIES], "classes", { axis: 2, keepdims: 0 }),
    createNode("Gather", [addIntegers(graph, codePoints), "classes"], "longCodePoints"),
    createNode("Cast", ["longCodePoints"], "codePoints", { to: DataType.INT32 }),
    createNode("ReduceMax", [CLASS_PROBABILITIES], "probabilities", { axes: [2], keepdims: 0 }),
    createNode("Gather", [CLASS_PROBABILITIES, spaceClass], "spaceProbabilities", { axis: 2 }),
  ];
}

/**
 * Builds the graph from the RGBA `pixels` of one line, which it resizes to `resizedShape`, to three
 * values for each CTC step: the likeliest code point, its probability, and that of a space.
 */
export function buildRecognizer(sourceBytes: Uint8Array, dictionary: string): Uint8Array {
  return editModel(sourceBytes, (graph) => {
    upgradeSlices(graph);
    foldBackbone(graph);
    graph.node.unshift(...createInputNodes(graph));
    graph.node.push(...createOutputNodes(graph, dictionary));
    graph.input = [PIXELS_INPUT, createValueInfo("resizedShape", DataType.INT32, [4])];
    graph.output = [
      createValueInfo("codePoints", DataType.INT32, [1, "stepCount"]),
      createValueInfo("probabilities", DataType.FLOAT, [1, "stepCount"]),
      createValueInfo("spaceProbabilities", DataType.FLOAT, [1, "stepCount"]),
    ];
  });
}
