import type {WidgetSnapshot} from '../model/widget/widgetSnapshot';

export interface WidgetStore {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  clearSnapshot(): Promise<void>;
  reloadWidgets(): Promise<void>;
}
