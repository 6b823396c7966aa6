import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { createElement } from "react";
import { App } from "@/app/App";
import { runBackgroundJob } from "@/sync/background-job";
import { BrowserPhone } from "./browser/BrowserPhone";
import { createBrowserServices } from "./browser/services";

// The Google pop-up returns to this page too, only to hand its answer over.
if (!window.opener || maybeCompleteAuthSession().type !== "success") {
  const services = createBrowserServices(runBackgroundJob);
  registerRootComponent(() =>
    createElement(BrowserPhone, null, createElement(App, { services }))
  );
}
