import type {WidgetStore} from '../../src/platform/widgetStore';
import type {DeviceStore} from '../deviceStore';

export function createWidgetStore({setState}: DeviceStore): WidgetStore {
  return {
    writeSnapshot: async widgetSnapshot => setState({widgetSnapshot}),
    clearSnapshot: async () => setState({widgetSnapshot: null}),
    // The panel renders each snapshot as soon as it is written.
    reloadWidgets: async () => {},
  };
}
