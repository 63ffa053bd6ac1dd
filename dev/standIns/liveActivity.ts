import type {LiveActivity} from '../../src/platform/liveActivity';
import type {DeviceStore} from '../deviceStore';

export function createLiveActivity({setState}: DeviceStore): LiveActivity {
  const showContent: LiveActivity['start'] = async content =>
    setState({liveActivity: {content, hasEnded: false}});
  return {
    start: showContent,
    update: showContent,
    end: async content =>
      setState({
        liveActivity:
          content && content.expiresAt > Date.now()
            ? {content, hasEnded: true}
            : null,
      }),
  };
}
