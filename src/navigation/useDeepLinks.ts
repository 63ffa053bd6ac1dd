import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {FREE_DHIKR_KEY} from '../model/counter/counter';
import {buildCounterUrl, parseDeepLink, type DeepLink} from '../model/deepLink';
import type {PrayerChoice} from '../model/routine/prayers';
import type {RootStackParamList} from './routes';

type Navigation = NavigationContainerRef<RootStackParamList>;

interface LinkedRoute {
  name: keyof RootStackParamList;
  params?: Record<string, string | undefined>;
}

function findRouteAboveTabs(
  link: DeepLink,
  afterPrayerRoutineId: string,
): LinkedRoute | undefined {
  switch (link.screen) {
    case 'home':
      return undefined;
    case 'generalCounter':
      return {name: 'GeneralCounter'};
    case 'counter':
      return {name: 'Counter', params: {dhikrId: link.dhikrId}};
    case 'afterPrayer':
      return {
        name: 'Sequence',
        params: {routineId: afterPrayerRoutineId, prayer: link.prayer},
      };
    case 'goal':
      return {name: 'LongTermGoal', params: {goalId: link.goalId}};
    case 'sequence':
      return {
        name: 'Sequence',
        params: {routineId: link.routineId, prayer: link.prayer},
      };
  }
}

/** `openPrayer` replaces the route's prayer, which the user can have changed. */
function isCurrentRoute(
  navigation: Navigation,
  route: LinkedRoute,
  openPrayer: PrayerChoice,
): boolean {
  const currentRoute = navigation.getCurrentRoute();
  const currentParams: Record<string, unknown> = {
    ...currentRoute?.params,
    prayer: openPrayer,
  };
  return (
    currentRoute?.name === route.name &&
    Object.entries(route.params ?? {}).every(
      ([name, value]) => value === undefined || currentParams[name] === value,
    )
  );
}

/** An open screen stays as it is, with its sheet or its eyes-closed mode. */
function openRoute(
  navigation: Navigation,
  route: LinkedRoute | undefined,
  openPrayer: PrayerChoice,
): void {
  if (!route) {
    navigation.resetRoot({routes: [{name: 'Tabs'}]});
  } else if (!isCurrentRoute(navigation, route, openPrayer)) {
    navigation.resetRoot({routes: [{name: 'Tabs'}, route]});
  }
}

/** Opens links and pressed notices above Home, once `navigation` is ready. */
export function useDeepLinks(
  navigation: Navigation,
  isReady: boolean,
  shouldOpenInitialUrl: boolean,
): void {
  const {dependencies, readLibrary, sequenceStore, settingsStore} =
    useServices();
  const {links, notifier, reportError} = dependencies;

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const openUrl = (url: string | null): void => {
      if (url !== null) {
        const link = parseDeepLink(url, readLibrary());
        const {afterPrayerRoutineId} = settingsStore.getState().device;
        openRoute(
          navigation,
          findRouteAboveTabs(link, afterPrayerRoutineId),
          sequenceStore.getState().sequence.prayer,
        );
      }
    };

    if (shouldOpenInitialUrl) {
      links.getInitialUrl().then(openUrl).catch(reportError);
    }
    const removeUrlListener = links.addUrlListener(openUrl);
    const removePressListener = notifier.addPressListener(url =>
      openUrl(url ?? buildCounterUrl(FREE_DHIKR_KEY)),
    );
    return () => {
      removeUrlListener();
      removePressListener();
    };
  }, [
    navigation,
    isReady,
    shouldOpenInitialUrl,
    links,
    notifier,
    readLibrary,
    sequenceStore,
    reportError,
    settingsStore,
  ]);
}
