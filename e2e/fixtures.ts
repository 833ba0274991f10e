import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createAppDriver, type AppDriver } from './support/app-driver';
import { startBackend, type Backend, type BackendOptions } from './support/backend';
import { DESKTOP_OPTIONS } from './support/browser-options';

export { expect };
export { expectNoSeriousAxeViolations } from './support/check-accessibility';
export { DEMO_DRIVE, POSITIONS } from './support/sample-data';
export type { AppDriver };

export interface TestOptions extends BackendOptions {
  /** When false, maps load their tiles and handle input, but their canvases stay blank. */
  shouldRasterizeMaps: boolean;
}

interface TestFixtures {
  backend: Backend;
  /** The real server, with a database and an SMTP inbox for this test alone. */
  server: Backend['server'];
  /** The uncaught and the reported errors of every page. The test fails unless it is empty at teardown. */
  pageErrors: string[];
  /** Opens a page in a new browser context. */
  createPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** The app in `page`. It starts with `app.launch()`. */
  app: AppDriver;
  /** Creates a fresh installation of the app, in a new browser context. */
  createApp: () => Promise<AppDriver>;
  /** Opens the website in a new browser context, by default at desktop size. */
  openWebsite: (path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

/** Without a GPU, each draw call is compiled and rasterized on the CPU. No assertion reads the result. */
function skipWebGlDrawCalls(): void {
  WebGL2RenderingContext.prototype.drawElements = () => undefined;
}

export const test = base.extend<TestOptions & TestFixtures>({
  datasetName: ['sample', { option: true }],
  hasDemoContent: [false, { option: true }],
  shouldRasterizeMaps: [false, { option: true }],
  backend: async ({ datasetName, hasDemoContent }, use) => {
    const backend = await startBackend({ datasetName, hasDemoContent });
    await use(backend);
    await backend.stopServer();
  },
  server: ({ backend }, use) => use(backend.server),
  // The dependency on `backend` closes the pages before their server.
  pageErrors: async ({ backend }, use) => {
    const pageErrors: string[] = [];
    await use(pageErrors);
    expect(pageErrors, `Errors in the clients of ${backend.server.url}`).toEqual([]);
  },
  createPage: async ({ browser, pageErrors, shouldRasterizeMaps }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (event) =>
        pageErrors.push(event.error().stack || event.error().message),
      );
      if (!shouldRasterizeMaps) await context.addInitScript(skipWebGlDrawCalls);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  page: async ({ createPage }, use) => use(await createPage()),
  app: ({ page, backend }, use) => use(createAppDriver(page, backend)),
  createApp: ({ createPage, backend }, use) =>
    use(async () => createAppDriver(await createPage(), backend)),
  openWebsite: ({ createPage, server }, use) =>
    use(async (path = '/', options) => {
      const page = await createPage({ ...DESKTOP_OPTIONS, baseURL: server.url, ...options });
      await page.goto(path);
      return page;
    }),
});
