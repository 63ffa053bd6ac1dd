import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
  type Route,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React, {useContext, useMemo, useState} from 'react';
import {useTheme} from '../contexts/ThemeContext';
import {TouchHistoryContext} from '../contexts/TouchHistoryContext';
import {recordTransition} from '../hooks/common/useTouchGuard';
import AboutScreen from '../screens/AboutScreen';
import BackupScreen from '../screens/BackupScreen';
import CounterScreen from '../screens/CounterScreen';
import CustomLibraryScreen from '../screens/CustomLibraryScreen';
import DayDetailScreen from '../screens/DayDetailScreen';
import DhikrDetailScreen from '../screens/DhikrDetailScreen';
import DhikrFormScreen from '../screens/DhikrFormScreen';
import DhikrGroupScreen from '../screens/DhikrGroupScreen';
import NamesOfAllahScreen from '../screens/NamesOfAllahScreen';
import LongTermGoalFormScreen from '../screens/LongTermGoalFormScreen';
import LongTermGoalScreen from '../screens/LongTermGoalScreen';
import RemindersScreen from '../screens/RemindersScreen';
import RoutineFormScreen from '../screens/RoutineFormScreen';
import SequenceScreen from '../screens/SequenceScreen';
import SyncScreen from '../screens/SyncScreen';
import type {RestoreRouteName, RootStackParamList} from './routes';
import TabNavigator from './TabNavigator';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Home has a dark header in both themes. */
function isHomeRoute(route: Route<string>): boolean {
  const tabName = getFocusedRouteNameFromRoute(route) ?? 'Home';
  return route.name === 'Tabs' && tabName === 'Home';
}

interface RootNavigatorProps {
  /** The system reports the URL that launched the app on every request. */
  shouldOpenInitialUrl: boolean;
  /** Opens above the tabs at the start. */
  restoreRouteName?: RestoreRouteName;
}

const RootNavigator: React.FC<RootNavigatorProps> = ({
  shouldOpenInitialUrl,
  restoreRouteName,
}) => {
  const {colors, colorScheme, direction} = useTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const touchHistory = useContext(TouchHistoryContext);
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigation, isReady, shouldOpenInitialUrl);

  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer
      ref={navigation}
      initialState={
        restoreRouteName && {routes: [{name: 'Tabs'}, {name: restoreRouteName}]}
      }
      theme={theme}
      direction={direction}
      onStateChange={() => recordTransition(touchHistory)}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={({route}) => ({
          headerShown: false,
          // A full-screen back gesture would cancel taps that slide a little.
          fullScreenGestureEnabled: false,
          statusBarStyle:
            colorScheme === 'dark' || isHomeRoute(route) ? 'light' : 'dark',
        })}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Counter" component={CounterScreen} />
        <Stack.Screen name="GeneralCounter" component={CounterScreen} />
        <Stack.Screen name="Sequence" component={SequenceScreen} />
        <Stack.Screen name="DhikrGroup" component={DhikrGroupScreen} />
        <Stack.Screen name="NamesOfAllah" component={NamesOfAllahScreen} />
        <Stack.Screen name="DhikrDetail" component={DhikrDetailScreen} />
        <Stack.Screen name="DayDetail" component={DayDetailScreen} />
        <Stack.Screen name="LongTermGoal" component={LongTermGoalScreen} />
        <Stack.Screen
          name="LongTermGoalForm"
          component={LongTermGoalFormScreen}
        />
        <Stack.Screen name="CustomLibrary" component={CustomLibraryScreen} />
        <Stack.Screen name="DhikrForm" component={DhikrFormScreen} />
        <Stack.Screen name="RoutineForm" component={RoutineFormScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
