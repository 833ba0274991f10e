import path from 'node:path';
import { chromium } from '@playwright/test';
import { Command } from 'commander';
import { createAppDriver } from './support/app-driver';
import { startBackend } from './support/backend';
import { getLaunchOptions, PHONE_OPTIONS } from './support/browser-options';
import { buildApp } from './support/build-clients';
import { captureVariants } from './support/capture-variants';
import { POSITIONS } from './support/sample-data';

const program = new Command('screenshot')
  .description('capture app screens in both themes and both languages')
  .argument('<paths...>', 'app routes, such as /parking')
  .requiredOption('--output-directory <directory>')
  .option('--email <email>', 'sign in as this member')
  .option('--dataset-name <name>', 'sample, budapest or hungary', 'sample')
  .option('--no-demo-content', 'leave the demo content out')
  .option('--width <pixels>', 'screen width', Number, PHONE_OPTIONS.viewport.width)
  .option('--height <pixels>', 'screen height', Number, PHONE_OPTIONS.viewport.height)
  .parse();
const { outputDirectory, email, datasetName, demoContent, width, height } = program.opts();

await buildApp();
const backend = await startBackend({ datasetName, hasDemoContent: demoContent });
const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage({ ...PHONE_OPTIONS, viewport: { width, height } });
  page.on('pageerror', console.error);
  const app = createAppDriver(page, backend);
  if (email) {
    await app.launch('/discover');
    await app.signIn(email);
  }
  for (const routePath of program.args) {
    const fileName = `${routePath.slice(1).replaceAll(/\W+/g, '-') || 'map'}.png`;
    await app.launch(routePath, { position: POSITIONS.insideZoneZ1 });
    await captureVariants(app, path.join(outputDirectory, fileName));
    console.log(`Wrote ${path.join(outputDirectory, fileName)}`);
  }
} finally {
  await browser.close();
  await backend.stopServer();
}
