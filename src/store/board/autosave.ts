import type { Middleware } from "@reduxjs/toolkit";

import type { Services } from "../../types";

export function createAutosaveMiddleware(_services: Services): Middleware {
  return () => (next) => (action) => next(action);
}
