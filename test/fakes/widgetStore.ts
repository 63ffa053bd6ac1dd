import type {WidgetSnapshot} from '../../src/model/widget/widgetSnapshot';

export function createFakeWidgetStore() {
  const widgetStore = {
    snapshot: null as WidgetSnapshot | null,
    writeSnapshot: async (snapshot: WidgetSnapshot) => {
      widgetStore.snapshot = snapshot;
    },
    clearSnapshot: async () => {
      widgetStore.snapshot = null;
    },
    reloadWidgets: async () => undefined,
  };
  return widgetStore;
}
