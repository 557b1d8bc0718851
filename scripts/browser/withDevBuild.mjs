import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {chromium} from '@playwright/test';
import {launchOptions} from './chromium.mjs';
import {startDevServer} from './devServer.mjs';

/** Runs `work(page)` on the dev build in headless Chromium, with a fresh profile on disk. */
export const withDevBuild = async (path, work, flags = []) => {
  const options = launchOptions(...flags);
  const profile = await mkdtemp(join(tmpdir(), 'readyleaf-'));
  const server = await startDevServer();
  let browser;
  try {
    browser = await chromium.launchPersistentContext(profile, {
      ...options,
      baseURL: server.url,
    });
    const page = await browser.newPage();
    await page.goto(path, {timeout: 180000});
    return await work(page);
  } finally {
    await browser?.close();
    await server.close();
    await rm(profile, {recursive: true, force: true, maxRetries: 3});
  }
};
