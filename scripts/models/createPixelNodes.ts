import {
  addFloats,
  addIntegers,
  createNode,
  createValueInfo,
  DataType,
  type Graph,
  type GraphNode,
} from "./graphEditing";

export const PIXELS_INPUT = createValueInfo("pixels", DataType.UINT8, [1, "height", "width", 4]);

/** Per channel in BGR order, on a scale of 0–1. */
export interface Normalization {
  means: number[];
  deviations: number[];
}

/** Creates the nodes that turn the RGBA `pixels` input into normalized BGR planes. */
export function createPixelNodes(
  graph: Graph,
  { means, deviations }: Normalization,
  outputName: string,
): GraphNode[] {
  const bgrIndices = addIntegers(graph, [2, 1, 0]);
  const parameterNames = [
    [1, 1, 1],
    [0, 0, 0],
    means.map((mean) => mean * 255),
    deviations.map((deviation) => (deviation * 255) ** 2),
  ].map((values) => addFloats(graph, values));
  return [
    createNode("Transpose", ["pixels"], "rgbaPlanes", { perm: [0, 3, 1, 2] }),
    createNode("Gather", ["rgbaPlanes", bgrIndices], "bgrPlanes", { axis: 1 }),
    createNode("Cast", ["bgrPlanes"], "floatPlanes", { to: DataType.FLOAT }),
    createNode("BatchNormalization", ["floatPlanes", ...parameterNames], outputName),
  ];
}
