import type {Links} from '../../src/platform/links';

export function createLinks(initialUrl: string | null): Links {
  return {
    getInitialUrl: async () => initialUrl,
    addUrlListener: () => () => {},
    openUrl: async url => {
      window.open(url, '_blank', 'noopener');
    },
    openSystemSettings: async () =>
      parent.document.getElementById('permission')?.focus(),
  };
}
