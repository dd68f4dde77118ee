/**
 * Copies `value` as react-native-worklets does: a worklet is rebuilt from its code string and its
 * closure, without its module's scope. Throws on what would fail only on a device: a function
 * without the directive, or a variable that was captured before its definition.
 */
export function copyToWorkletRuntime(value, name = "value") {
  if (typeof value === "function") {
    return copyWorklet(value, name);
  }
  if (Array.isArray(value)) {
    return value.map((element) => copyToWorkletRuntime(element, name));
  }
  if (value?.constructor === Object && !value.isHostObject) {
    return Object.fromEntries(
      Object.entries(value).map(([key, entry]) => [key, copyToWorkletRuntime(entry, key)]),
    );
  }
  return value;
}

function copyWorklet(worklet, name) {
  if (worklet.__workletHash === undefined) {
    throw new Error(`${name} has no "worklet" directive`);
  }
  for (const [capturedName, capturedValue] of Object.entries(worklet.__closure)) {
    if (capturedValue === undefined) {
      throw new Error(`${name} captures ${capturedName} before its definition`);
    }
  }
  const run = new Function(`return (${worklet.__initData.code});`)();
  return run.bind({ __closure: copyToWorkletRuntime(worklet.__closure) });
}
