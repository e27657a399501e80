import { test as base, expect } from '@playwright/test';

import { createEmail, signIn } from './account';
import { Business } from './business';
import { createInbox } from './inbox';
import { createPhone } from './phone';
import { captureScreen } from './screenshots';

// The browser logs each 4xx response and dropped connection, which the app handles itself, and
// react-native-web logs each subscription to Android's Back button.
const EXPECTED_LOG =
  /^(Failed to load resource|WebSocket connection to|BackHandler is not supported)/;

export const test = base.extend({
  /** Fields for the `business` fixture: `test.use({businessFields: {feePayer: 'client'}})`. */
  businessFields: [{}, { option: true }],

  /** Fails the test on an uncaught error or `console.error` in a page of `watchErrors(context)`. */
  watchErrors: [
    async ({ context }, provide) => {
      const errors = [];
      function watchErrors(watchedContext) {
        watchedContext.on('weberror', event =>
          errors.push(event.error().stack),
        );
        watchedContext.on('console', message => {
          if (
            message.type() === 'error' &&
            !EXPECTED_LOG.test(message.text())
          ) {
            errors.push(message.text());
          }
        });
      }
      watchErrors(context);
      await provide(watchErrors);
      expect(errors, 'page errors').toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a page with its own storage: a second phone for `createPhone`, or another browser. */
  openPage: async ({ browser, watchErrors }, provide) => {
    const contexts = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchErrors(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  /** The client's browser. */
  clientPage: async ({ openPage }, provide) => provide(await openPage()),

  inbox: ({ request }, provide) => provide(createInbox(request)),

  /** A signed-in account without a business. */
  newAccount: async ({ request, inbox }, provide) =>
    provide(await signIn(request, inbox, createEmail('sam'))),

  /** A new business without records. */
  business: async ({ request, inbox, businessFields }, provide) =>
    provide(await Business.create(request, inbox, businessFields)),

  /** The contractor's phone, shown in `page`. */
  phone: ({ page }, provide) => provide(createPhone(page)),

  /** `captureScreen(name)` captures the app, and `captureScreen(name, clientPage)` another page. */
  captureScreen: ({ page }, provide) =>
    provide((name, target = page) => captureScreen(target, name)),
});

export { createEmail, createPhone, expect };
