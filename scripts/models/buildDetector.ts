import { createPixelNodes, PIXELS_INPUT } from "./createPixelNodes";
import { foldBackbone } from "./foldBackbone";
import {
  addFloats,
  createNode,
  createValueInfo,
  DataType,
  editModel,
  getDimensions,
  getFloats,
  getNodes,
  replaceNode,
  type Graph,
} from "./graphEditing";

const IMAGENET_NORMALIZATION = { means: [0.485, 0.456, 0.406], deviations: [0.229, 0.224, 0.225] };

/**
 * Replaces the last 2×2 upsampling with the mean of its four outputs. The probability map then has
 * half the input's width and height, which leaves a quarter of the values for JavaScript to scan.
 */
function halveOutputResolution(graph: Graph): void {
  const [, upsampleNode] = getNodes(graph, "ConvTranspose");
  const [inputName, weightsName] = upsampleNode.input;
  const weights = getFloats(graph, weightsName);
  const [channelCount] = getDimensions(graph, weightsName);
  const meanWeights = Array.from({ length: channelCount }, (_, channel) =>
    weights.subarray(channel * 4, channel * 4 + 4).reduce((sum, weight) => sum + weight / 4, 0),
  );
  const inputs = [inputName, addFloats(graph, meanWeights, [1, channelCount, 1, 1])];
  replaceNode(graph, upsampleNode, [createNode("Conv", inputs, upsampleNode.output[0])]);
}

/** Builds the graph from RGBA `pixels` to `textProbabilities` of 0–255 at half resolution. */
export function buildDetector(sourceBytes: Uint8Array): Uint8Array {
  return editModel(sourceBytes, (graph) => {
    foldBackbone(graph);
    halveOutputResolution(graph);
    graph.node.unshift(...createPixelNodes(graph, IMAGENET_NORMALIZATION, "x"));
    graph.node.push(
      createNode("Mul", ["sigmoid_0.tmp_0", addFloats(graph, [255])], "scaledProbabilities"),
      createNode("Cast", ["scaledProbabilities"], "textProbabilities", { to: DataType.UINT8 }),
    );
    graph.input = [PIXELS_INPUT];
    graph.output = [
      createValueInfo("textProbabilities", DataType.UINT8, [1, 1, "mapHeight", "mapWidth"]),
    ];
  });
}
