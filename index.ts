import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "@/app/App";
import { defineBackgroundJob } from "@/services/device/background";
import { createDeviceServices } from "@/services/device/device-services";
import { runBackgroundJob } from "@/sync/background-job";

const services = createDeviceServices();

// The app hides the splash screen once it has something to show.
void preventAutoHideAsync();
defineBackgroundJob(() => runBackgroundJob(services));
registerRootComponent(() => createElement(App, { services }));
