import {test as base, expect} from '@playwright/test';
import {drive} from './app.js';

export {expect};

export const TABLET = {width: 1180, height: 820};

/** Each test gets a fresh install. Any console error or outside request fails it. */
export const test = base.extend({
  baseURL: process.env.READYLEAF_URL,

  app: async ({page, context, baseURL}, provide) => {
    const faults = [];
    context.on('weberror', fault => faults.push(fault.error().stack));
    context.on('console', message => {
      if (message.type() === 'error') {
        faults.push(message.text());
      }
    });
    context.on('request', request => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(baseURL) && !url.startsWith('data:')) {
        faults.push(`A request left the dev server: ${url}`);
      }
    });

    const app = drive(page);
    await page.goto('/');
    await expect(app.tab('To Complete 0')).toBeVisible();
    await provide(app);
    expect(faults).toEqual([]);
  },
});
