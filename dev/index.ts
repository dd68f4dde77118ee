import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "../app/App";
import "./chineseFonts.css";
import { createPreviewServices } from "./createPreviewServices";
import { preventScrollAfterLongPress } from "./preventScrollAfterLongPress";
import { applyScenarios } from "./scenarios";

const scenarioNames = new URLSearchParams(window.location.search).getAll("scenario");
const services = applyScenarios(createPreviewServices(), scenarioNames);

// End-to-end tests seed data, inject faults and read results through this object.
Object.assign(window, { services });

preventScrollAfterLongPress();
registerRootComponent(() => createElement(App, { services }));
