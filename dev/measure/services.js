import {createServices} from 'services';
import device from '../device';

/** The app's own services over the browser's stand-ins, with no screens. */
export const started = createServices(device);
