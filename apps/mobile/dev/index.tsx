// Fast Refresh requires this import to come first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { startBrowserApp } from './browser/start-browser-app';
import { Workbench } from './workbench/workbench';

const MIN_WORKBENCH_WIDTH_PIXELS = 960;

// A wide window shows the workbench, whose phone frame loads this same page.
if (window.parent === window && window.innerWidth >= MIN_WORKBENCH_WIDTH_PIXELS) {
  registerRootComponent(Workbench);
} else {
  void startBrowserApp();
}
