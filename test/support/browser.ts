import AxeBuilder from '@axe-core/playwright';
import { signedInStorage } from '../../dev/browserSession';
import { expect, test as base } from './server';

export { expect };

// The browser itself logs every refused or failed request; tests cause those on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

/**
 * Adds `open(person, path, options)`, which gives a page in a browser profile of its own.
 * A console error, or a request beyond this machine, fails the test.
 */
export const test = base.extend({
  open: async ({ browser, roadstead }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (person, path = '/app/', options = {}) => {
      const storageState = person ? await signedInStorage(person) : undefined;
      const context = await browser.newContext({
        baseURL: roadstead.address,
        storageState,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', error => faults.push(error.error().stack));
      context.on('console', message => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          faults.push(message.text());
      });
      context.on('request', request => {
        if (!/^(blob:|data:|http:\/\/127\.0\.0\.1:)/.test(request.url()))
          faults.push(`Request to ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },
});

export const DESKTOP = { viewport: { width: 1440, height: 900 } };

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });
/** Text on the screen in view. Screens below it in the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
  ).toEqual([]);
}
