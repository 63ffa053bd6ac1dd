import React from 'react';
import {createRoot} from 'react-dom/client';
import './frame.css';

const PHONE_INSETS = '47,34';

/**
 * The app runs in an iframe, which bounds its modals and its window size.
 * `renderApp` fills the panel from there, since it owns the stand-ins.
 */
export function renderFrame(query: URLSearchParams): void {
  const appQuery = new URLSearchParams(query);
  appQuery.set('frame', 'none');
  appQuery.set('insets', PHONE_INSETS);
  createRoot(document.getElementById('root')!).render(
    <main className="preview">
      <div className="phone">
        <iframe title="Dhakir" src={`?${appQuery}`} />
      </div>
      <aside id="panel" aria-label="Device" />
    </main>,
  );
}
