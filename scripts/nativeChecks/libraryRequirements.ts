export const ONNX_RUNTIME_PACKAGE = "onnxruntime-react-native";

/** Later mobile releases send telemetry. patches/ pins the native libraries to this one. */
export const ONNX_RUNTIME_VERSION = "1.24.3";

export const REQUIRED_PACKAGES = [
  ONNX_RUNTIME_PACKAGE,
  "@shopify/react-native-skia",
  "react-native-worklets",
];

/** Google libraries that report usage, as Maven coordinates and pods name them. */
export const TELEMETRY_LIBRARY_PATTERN = /mlkit|play-services|firebase/i;
