import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "./app/App";
import { createDeviceServices } from "./src/device/createDeviceServices";

// StartupGate hides the splash screen once the database is open.
void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
