import {conditions} from './conditions';

const openWebcam = () =>
  navigator.mediaDevices.getUserMedia({
    video: {
      facingMode: 'environment',
      width: {ideal: 2560},
      resizeMode: 'none',
    },
  });

const stop = stream => stream.getTracks().forEach(track => track.stop());

const stillOf = video => {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.92});
};

/** Shows the webcam, and gives the pictures that the user takes and keeps. */
export const photograph = async ({several}) => {
  const dialog = document.getElementById('camera');
  const video = dialog.querySelector('video');
  const {capture, keep, count} = dialog.querySelector('form').elements;
  const stills = [];

  video.srcObject = await openWebcam();
  await video.play();
  keep.hidden = !several;
  count.value = '';
  capture.onclick = () => {
    count.value = `${stills.push(stillOf(video))} taken`;
    if (!several) {
      dialog.close(keep.value);
    }
  };
  dialog.returnValue = '';
  dialog.showModal();
  await new Promise(closed => (dialog.onclose = closed));
  stop(video.srcObject);
  return dialog.returnValue ? Promise.all(stills) : [];
};

export const permissions = {
  requestCamera: async () => {
    if (conditions.cameraDenied) {
      return 'denied';
    }
    try {
      stop(await openWebcam());
      return 'granted';
    } catch (error) {
      return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
  },

  // The dev panel is where this device's permissions are set.
  openSettings: async () => {
    const panel = document.getElementById('panel');
    panel.open = true;
    panel.querySelector('[name=cameraDenied]').focus({focusVisible: true});
  },
};
