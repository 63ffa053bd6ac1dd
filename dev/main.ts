const PHONE_WINDOW_QUERY = '(max-width: 600px)';

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  if (query.get('frame') === 'none' || matchMedia(PHONE_WINDOW_QUERY).matches) {
    const {renderApp} = await import('./renderApp');
    await renderApp(query);
  } else {
    const {renderFrame} = await import('./frame/renderFrame');
    renderFrame(query);
  }
}

startPreview();
