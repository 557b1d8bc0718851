import {expect} from '@playwright/test';

/** The app as a person uses it: by what is written on its screens. */
export const drive = page => {
  const root = page.locator('#root');
  // What a sheet covers, and screens further back, are out of a person's reach.
  const inReach = locator =>
    locator.and(page.locator(':not([inert] *)')).filter({visible: true});
  const byRole = role => name =>
    root.getByRole(role, {name, exact: typeof name === 'string'});

  const app = {
    button: byRole('button'),
    tab: byRole('tab'),
    radio: byRole('radio'),
    field: byRole('textbox'),
    heading: byRole('heading'),
    sheet: byRole('dialog'),
    text: words => inReach(root.getByText(words)),
    part: testId => inReach(root.getByTestId(testId)),

    tap: name => app.button(name).click(),

    /** Taps a button that opens a picker, and picks these files in it. */
    pick: async (name, files) => {
      const chooser = page.waitForEvent('filechooser');
      await app.tap(name);
      await (await chooser).setFiles(await Promise.all([files].flat()));
    },

    /** Shares files into the app. With none, it shares a link. */
    share: async (...files) => {
      const shared = (await Promise.all(files)).map(({name, buffer}) => ({
        name,
        bytes: new Uint8Array(buffer),
      }));
      await page.evaluate(list => {
        const dataTransfer = new DataTransfer();
        for (const {name, bytes} of list) {
          dataTransfer.items.add(new File([bytes], name));
        }
        window.dispatchEvent(new DragEvent('drop', {dataTransfer}));
      }, shared);
    },

    /** On Form Details Edit: saves, and waits on Form Detail for the verdict. */
    saveDetails: async (details = {}) => {
      for (const [label, text] of Object.entries(details)) {
        await app.field(new RegExp(`^${label}`, 'i')).fill(text);
      }
      await app.tap('Save');
      await expect(app.part('next-step')).toBeVisible({timeout: 120000});
    },

    /** From the Library to the verdict. `details` are typed by field: {title, issuer, notes}. */
    addForm: async (files, details) => {
      await app.tap('Add form');
      await app.pick(/^Files/, files);
      await app.tap('Add as one form');
      await app.saveDetails(details);
    },

    fromMenu: async name => {
      await app.tap('More actions');
      await app.tap(name);
    },

    setStatus: async name => {
      await app.tap(/^Status:/);
      await app.radio(new RegExp(`^${name}`)).click();
    },

    expectScore: score =>
      expect(app.part('readiness')).toHaveText(new RegExp(`^${score}%`)),

    /** Ticks or clears one of the dev panel's conditions. */
    setCondition: async (label, on) => {
      const fold = page.getByLabel('Dev panel');
      if (!(await page.getByLabel(label).isVisible())) {
        await fold.click();
      }
      await page.getByLabel(label).setChecked(on);
      await fold.click();
    },

    /** Rows of the app's database. */
    rows: (sql, params) =>
      page.evaluate(
        async query => {
          const {database} = await import('/dev/device/database.js');
          return (await database.open()).all(...query);
        },
        [sql, params],
      ),

    /** The names in one of the device's folders. */
    storedFiles: (folder = '/data/files') =>
      page.evaluate(
        async path => (await import('/dev/device/files.js')).files.list(path),
        folder,
      ),
  };
  return app;
};
