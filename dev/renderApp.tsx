import React from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';
import {DisplayContext} from '../src/contexts/DisplayContext';
import './app.css';
import {createDependencies} from './createDependencies';
import {createDeviceStore} from './deviceStore';
import {emulateTouchForMouse} from './emulateTouch';
import DevicePanel from './frame/DevicePanel';
import {loadFonts} from './loadFonts';
import {createMemoryStorage} from './memoryStorage';
import {seedSampleHistory} from './sampleHistory';
import {createDisplay} from './standIns/display';

/** `insets` is "top,bottom" in points, such as "47,34". */
function applySafeAreaInsets(insets: string): void {
  const [top, bottom] = insets.split(',');
  document.body.style.setProperty('--inset-top', `${top}px`);
  document.body.style.setProperty('--inset-bottom', `${bottom}px`);
}

export async function renderApp(query: URLSearchParams): Promise<void> {
  const isSample = query.get('sample') === 'history';
  const storage = isSample ? createMemoryStorage() : localStorage;
  const deviceStore = createDeviceStore(storage);
  const dependencies = createDependencies({
    query,
    isSample,
    storage,
    deviceStore,
  });

  const insets = query.get('insets');
  if (insets) {
    applySafeAreaInsets(insets);
  }
  await Promise.all([loadFonts(), isSample && seedSampleHistory(dependencies)]);
  emulateTouchForMouse();
  createRoot(document.getElementById('root')!).render(
    <DisplayContext value={createDisplay(Number(query.get('fontScale') ?? 1))}>
      <App dependencies={dependencies} />
    </DisplayContext>,
  );

  const panelElement = parent.document.getElementById('panel');
  if (panelElement) {
    createRoot(panelElement).render(<DevicePanel deviceStore={deviceStore} />);
  }
}
