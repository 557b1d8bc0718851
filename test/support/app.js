import {createServices} from 'services';
import {typeset} from '../../dev/samples/typeset.mjs';
import {createDevice} from '../device';
import {encode, paint} from '../device/bitmaps';

export const CLAIM = 'Attach a copy of photo ID and a receipt. Signature:';

/** A text PDF with a page for each text. */
export const pdfFile = async (name, ...texts) => ({
  name,
  bytes: await typeset(...texts),
});

/** A small picture. `recognizer.willRead` says what is written on it. */
export const photoFile = (name = 'photo.png') => ({
  name,
  bytes: encode(
    paint(60, 80, () => [250, 250, 245, 255]),
    'png',
  ),
});

/** The services over a test device, with shortcuts. Pass the same device again to restart. */
export const startApp = async (device = createDevice()) => {
  const services = await createServices(device);

  const incoming = async (...files) =>
    (await Promise.all(files)).map(({bytes, ...file}) => ({
      size: bytes.length,
      saveTo: path => device.files.write(path, bytes),
      release: jest.fn(async () => {}),
      ...file,
    }));

  /** Makes the next use of the Files source give these files. */
  const willPick = (...files) =>
    device.sources.pickFiles.mockReturnValueOnce(incoming(...files));

  const gather = (...files) => {
    willPick(...files);
    return services.staging.gather('files');
  };

  /** Imports files as one form, and gives it once it is read and checked. */
  const addForm = async (...files) => {
    await gather(...files);
    const [formId] = await services.importer.addForms('together');
    await services.reading.wake();
    return services.forms.load(formId);
  };

  return {...services, device, incoming, willPick, gather, addForm};
};
