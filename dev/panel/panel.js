import {conditions} from '../device/conditions';
import {share} from '../device/shareInbox';
import {requestReset} from './reset';

export const connectPanel = () => {
  const panel = document.getElementById('panel');
  const {elements} = panel.querySelector('form');

  const roomy = matchMedia('(width >= 1200px)');
  roomy.onchange = () => (panel.open = roomy.matches);
  roomy.onchange();

  elements.frame.value = localStorage.getItem('frame') ?? 'phone';
  panel.onchange = () => {
    document.body.dataset.frame = elements.frame.value;
    localStorage.setItem('frame', elements.frame.value);
    for (const name of Object.keys(conditions)) {
      conditions[name] = elements[name].checked;
    }
  };
  panel.onchange();

  elements.wipe.onclick = requestReset;
  elements.samples.onclick = async () => {
    const {sampleFiles} = await import('../samples');
    roomy.onchange();
    share(await sampleFiles());
  };
};
