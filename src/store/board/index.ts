export * from "./boardSelectors";
export * from "./boardSlice";
export * from "./persistence";
