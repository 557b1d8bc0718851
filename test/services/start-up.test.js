import {createServices} from 'services';
import {createAppStore} from 'store';
import {start} from 'store/actions';
import {selectLibraryIsEmpty, selectStartError} from 'store/selectors';
import {createDevice} from '../device';

const mockLoad = name => {
  throw new Error(`${name} was loaded at start-up`);
};
jest.mock('unpdf/pdfjs', () => mockLoad('PDF.js'));
jest.mock('pdf-lib', () => mockLoad('pdf-lib'));
jest.mock('@pdf-lib/fontkit', () => mockLoad('fontkit'));

const until = (store, select) =>
  new Promise(resolve =>
    store.subscribe(() => {
      const value = select(store.getState());
      if (value) {
        resolve(value);
      }
    }),
  );

test('the Library opens with no PDF library loaded', async () => {
  const store = createAppStore(() => createServices(createDevice()));
  expect(await until(store, selectLibraryIsEmpty)).toBe(true);
});

test('a start that fails says why, and can be tried again', async () => {
  const device = createDevice();
  const fault = new Error('database is locked');
  jest.spyOn(device.database, 'open').mockRejectedValueOnce(fault);
  const store = createAppStore(() => createServices(device));
  expect(await until(store, selectStartError)).toBe(fault);

  store.dispatch(start.request());
  expect(await until(store, selectLibraryIsEmpty)).toBe(true);
  expect(device.shareInbox.subscribe).toHaveBeenCalledTimes(1);
});
