export * from "./boardSelectors";
export * from "./boardSlice";
export * from "./editCommands";
export * from "./persistence";
