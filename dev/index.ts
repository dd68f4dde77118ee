import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "../app/App";
import "./chineseFonts.css";
import { createPreviewServices } from "./createPreviewServices";
import { importDatabase } from "./importDatabase";
import { preventScrollAfterLongPress } from "./preventScrollAfterLongPress";
import { applyScenarios } from "./scenarios";
import { waitForTabLock } from "./waitForTabLock";

const scenarioNames = new URLSearchParams(window.location.search).getAll("scenario");
const services = applyScenarios(createPreviewServices(), scenarioNames);

// End-to-end tests seed data, inject faults and read results through these.
Object.assign(window, { services, importDatabase });

preventScrollAfterLongPress();
void waitForTabLock().then(() => registerRootComponent(() => createElement(App, { services })));
