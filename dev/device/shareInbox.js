import {incomingFrom} from './incoming';

let subscribe;
const subscriber = new Promise(resolve => (subscribe = resolve));

/** Shares files into the app. They wait for it to start, as a phone's would. */
export const share = async blobs => (await subscriber)(blobs.map(incomingFrom));

window.addEventListener('dragover', event => event.preventDefault());
window.addEventListener('drop', event => {
  event.preventDefault();
  share([...event.dataTransfer.files]);
});
// Dragging something within the app is no share.
window.addEventListener('dragstart', event => event.preventDefault());

export const shareInbox = {subscribe};
