/**
 * PP-OCRv4's backbone follows each convolution with eight element-wise nodes: a scalar affine
 * transform, a hard-swish written as four nodes, and a second affine transform. Each is a pass over
 * the whole feature map. These rewrites leave two or three of them and compute the same function.
 */
import {
  addFloats,
  bypassNode,
  createNode,
  findFloats,
  getConsumers,
  getDimensions,
  getFloats,
  getIntegers,
  getNodes,
  getProducer,
  replaceNode,
  type Graph,
  type GraphNode,
} from "./graphEditing";

/** `input * scale + offset`, computed by `multiplyNode` and `addNode`. */
interface AffineTransform {
  multiplyNode: GraphNode;
  addNode: GraphNode;
  inputName: string;
  scale: number;
  offset: number;
}

/** Rewrites `x * Clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)`. */
function fuseHardSwishes(graph: Graph): void {
  for (const clipNode of getNodes(graph, "Clip")) {
    const addNode = getProducer(graph, clipNode.input[0]);
    const [multiplyNode] = getConsumers(graph, clipNode);
    const [divideNode] = getConsumers(graph, multiplyNode);
    const attributes = { alpha: { float: 1 / 6 }, beta: { float: 0.5 } };
    const gateNode = createNode("HardSigmoid", [addNode.input[0]], clipNode.output[0], attributes);
    replaceNode(graph, addNode, []);
    replaceNode(graph, clipNode, [gateNode]);
    bypassNode(graph, divideNode, multiplyNode.output[0]);
  }
}

function findScalar(graph: Graph, name: string): number | undefined {
  const values = findFloats(graph, name);
  return values?.length === 1 ? values[0] : undefined;
}

function findAffineTransform(graph: Graph, multiplyNode: GraphNode): AffineTransform | undefined {
  const scale = findScalar(graph, multiplyNode.input[0]);
  const [addNode] = getConsumers(graph, multiplyNode);
  if (scale === undefined || addNode.opType !== "Add") return undefined;
  const [offset] = getFloats(graph, addNode.input[1]);
  return { multiplyNode, addNode, inputName: multiplyNode.input[1], scale, offset };
}

function scaleWeights(graph: Graph, convolution: GraphNode, scale: number): void {
  const name = convolution.input[1];
  const weights = getFloats(graph, name).map((weight) => weight * scale);
  convolution.input[1] = addFloats(graph, weights, getDimensions(graph, name));
}

function foldIntoProducer(graph: Graph, convolution: GraphNode, affine: AffineTransform): void {
  const biases = getFloats(graph, convolution.input[2]);
  const foldedBiases = biases.map((bias) => bias * affine.scale + affine.offset);
  convolution.input[2] = addFloats(graph, foldedBiases);
  scaleWeights(graph, convolution, affine.scale);
}

function foldIntoConsumer(graph: Graph, convolution: GraphNode, affine: AffineTransform): void {
  const weights = getFloats(graph, convolution.input[1]);
  const biases = getFloats(graph, convolution.input[2]);
  const filterLength = weights.length / biases.length;
  const foldedBiases = biases.map((bias, filterIndex) => {
    const filter = weights.subarray(filterIndex * filterLength, (filterIndex + 1) * filterLength);
    return bias + affine.offset * filter.reduce((sum, weight) => sum + weight, 0);
  });
  convolution.input[2] = addFloats(graph, foldedBiases);
  scaleWeights(graph, convolution, affine.scale);
}

/** Zero padding does not receive the offset, so only an unpadded convolution can absorb it. */
function isUnpaddedConvolution(node: GraphNode): boolean {
  return node.opType === "Conv" && getIntegers(node, "pads").every((padding) => padding === 0);
}

/** One node in place of two, and one that ONNX Runtime runs without changing the memory layout. */
function createNormalizationNode(graph: Graph, affine: AffineTransform): GraphNode {
  const hardSwishNode = getProducer(graph, affine.inputName);
  const convolution = getProducer(graph, hardSwishNode.input[0]);
  const [channelCount] = getDimensions(graph, convolution.input[1]);
  const parameterNames = [affine.scale, affine.offset, 0, 1].map((value) =>
    addFloats(graph, new Float32Array(channelCount).fill(value)),
  );
  const inputs = [affine.inputName, ...parameterNames];
  const attributes = { epsilon: { float: 0 } };
  return createNode("BatchNormalization", inputs, affine.addNode.output[0], attributes);
}

function foldAffineTransform(graph: Graph, affine: AffineTransform): void {
  const producer = getProducer(graph, affine.inputName);
  const consumers = getConsumers(graph, affine.addNode);
  if (producer.opType === "Conv") {
    foldIntoProducer(graph, producer, affine);
    bypassNode(graph, affine.addNode, affine.inputName);
  } else if (consumers.every(isUnpaddedConvolution)) {
    consumers.forEach((consumer) => foldIntoConsumer(graph, consumer, affine));
    bypassNode(graph, affine.addNode, affine.inputName);
  } else {
    replaceNode(graph, affine.addNode, [createNormalizationNode(graph, affine)]);
  }
  replaceNode(graph, affine.multiplyNode, []);
}

export function foldBackbone(graph: Graph): void {
  fuseHardSwishes(graph);
  for (const multiplyNode of getNodes(graph, "Mul")) {
    const affine = findAffineTransform(graph, multiplyNode);
    if (affine) foldAffineTransform(graph, affine);
  }
}
