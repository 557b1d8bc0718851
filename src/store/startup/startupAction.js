import {defineAction, defineRequest} from '../requests';

export const start = defineRequest('startup/start');
export const revised = defineAction('startup/revised');

// What the services announce.
export const dataChanged = defineAction('services/changed');
export const stagingChanged = defineAction('services/staged');
export const backgroundFailed = defineAction('services/trouble');
