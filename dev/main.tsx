import {createRoot} from 'react-dom/client';
import {App} from 'App';
import {SEED_KEY} from './preview/environment';
import {applySeed} from './preview/seed';
import {Workbench} from './preview/Workbench';
import {previewServices} from './standIns';

/** Narrower windows, such as an emulated phone or tablet, show the app alone. */
const MIN_WORKBENCH_WIDTH = 900;

async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
    root.render(<Workbench />);
    return;
  }
  const seedJson = localStorage.getItem(SEED_KEY);
  if (seedJson !== null) {
    localStorage.removeItem(SEED_KEY);
    await applySeed(JSON.parse(seedJson), previewServices);
  }
  root.render(<App services={previewServices} />);
}

startPreview();
