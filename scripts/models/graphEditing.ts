/** Primitives for editing an ONNX graph in place. */
import { onnx } from "onnx-proto";

export type Graph = onnx.GraphProto;
export type GraphNode = onnx.NodeProto;

export const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

/** A number is an integer attribute; `{ float }` is a floating-point one. */
type AttributeValue = number | number[] | string | { float: number };

function createAttribute(name: string, value: AttributeValue): onnx.IAttributeProto {
  if (typeof value === "number") return { name, type: AttributeType.INT, i: value };
  if (typeof value === "string") return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

export function createNode(
  opType: string,
  inputs: string[],
  output: string,
  attributes: Record<string, AttributeValue> = {},
): GraphNode {
  const attribute = Object.entries(attributes).map(([name, value]) => createAttribute(name, value));
  return onnx.NodeProto.create({ opType, input: inputs, output: [output], attribute });
}

/** Describes a graph input or output. A string dimension is dynamic. */
export function createValueInfo(
  name: string,
  elemType: onnx.TensorProto.DataType,
  dimensions: (number | string)[],
): onnx.IValueInfoProto {
  const dim = dimensions.map((dimension) =>
    typeof dimension === "string" ? { dimParam: dimension } : { dimValue: dimension },
  );
  return { name, type: { tensorType: { elemType, shape: { dim } } } };
}

export function getNodes(graph: Graph, opType?: string): GraphNode[] {
  return (graph.node as GraphNode[]).filter((node) => !opType || node.opType === opType);
}

export function getIntegers(node: GraphNode, attributeName: string): number[] {
  return node.attribute.find(({ name }) => name === attributeName)?.ints?.map(Number) ?? [];
}

export function getProducer(graph: Graph, valueName: string): GraphNode {
  const producer = getNodes(graph).find((node) => node.output.includes(valueName));
  if (!producer) throw new Error(`valueName has no producer; received ${valueName}`);
  return producer;
}

export function getConsumers(graph: Graph, node: GraphNode): GraphNode[] {
  return getNodes(graph).filter((consumer) => consumer.input.includes(node.output[0]));
}

export function replaceNode(graph: Graph, node: GraphNode, replacements: GraphNode[]): void {
  graph.node.splice(graph.node.indexOf(node), 1, ...replacements);
}

/** Removes `node` and connects its consumers to `valueName`. */
export function bypassNode(graph: Graph, node: GraphNode, valueName: string): void {
  for (const consumer of getConsumers(graph, node)) {
    consumer.input = consumer.input.map((name) => (name === node.output[0] ? valueName : name));
  }
  replaceNode(graph, node, []);
}

/** Returns a copy of a float constant, or undefined when `name` is not one. */
export function findFloats(graph: Graph, name: string): Float32Array | undefined {
  const tensor = graph.initializer.find((initializer) => initializer.name === name);
  if (tensor?.dataType !== DataType.FLOAT) return undefined;
  return tensor.rawData?.length
    ? new Float32Array(Uint8Array.from(tensor.rawData).buffer)
    : Float32Array.from(tensor.floatData ?? []);
}

export function getFloats(graph: Graph, name: string): Float32Array {
  const values = findFloats(graph, name);
  if (!values) throw new Error(`name must be a float constant; received ${name}`);
  return values;
}

export function getDimensions(graph: Graph, name: string): number[] {
  return graph.initializer.find((tensor) => tensor.name === name)?.dims?.map(Number) ?? [];
}

function addConstant(graph: Graph, tensor: onnx.ITensorProto): string {
  const name = `constant_${graph.initializer.length}`;
  graph.initializer.push({ ...tensor, name });
  return name;
}

/** Adds a float constant and returns its name. */
export function addFloats(graph: Graph, values: ArrayLike<number>, dims = [values.length]): string {
  const rawData = new Uint8Array(Float32Array.from(values).buffer);
  return addConstant(graph, { dataType: DataType.FLOAT, dims, rawData });
}

/** Adds a 64-bit integer constant and returns its name. */
export function addIntegers(graph: Graph, values: number[], dims = [values.length]): string {
  return addConstant(graph, { dataType: DataType.INT64, dims, int64Data: values });
}

function convertConstantsToInitializers(graph: Graph): void {
  for (const node of getNodes(graph, "Constant")) {
    graph.initializer.push({ ...node.attribute[0].t, name: node.output[0] });
    replaceNode(graph, node, []);
  }
}

function removeUnusedInitializers(graph: Graph): void {
  const usedNames = new Set(getNodes(graph).flatMap((node) => node.input));
  graph.initializer = graph.initializer.filter(({ name }) => usedNames.has(name ?? ""));
}

/** The first version in which `Resize` takes an output size. */
const OPSET_VERSION = 11;

/** Decodes a model, applies `editGraph`, and encodes the result. */
export function editModel(bytes: Uint8Array, editGraph: (graph: Graph) => void): Uint8Array {
  const model = onnx.ModelProto.decode(bytes);
  const graph = model.graph as Graph;
  convertConstantsToInitializers(graph);
  editGraph(graph);
  removeUnusedInitializers(graph);
  model.opsetImport = [{ domain: "", version: OPSET_VERSION }];
  return onnx.ModelProto.encode(model).finish();
}
