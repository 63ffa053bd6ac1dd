import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Column from '../components/common/Column';
import GoalCard from '../components/home/GoalCard';
import HomeHeader from '../components/home/HomeHeader';
import LastUsedCard from '../components/home/LastUsedCard';
import PrayerCard from '../components/home/PrayerCard';
import ProgressCard from '../components/home/ProgressCard';
import RoutineList from '../components/home/RoutineList';
import Shortcuts from '../components/home/Shortcuts';
import ReminderOffer from '../components/reminder/ReminderOffer';
import QueryResult from '../components/common/QueryResult';
import {useTheme} from '../contexts/ThemeContext';
import {useHome} from '../hooks/home/useHome';
import {spacing} from '../theme/spacing';

const HomeScreen: React.FC = () => {
  const {colors} = useTheme();
  const statusBarHeight = useSafeAreaInsets().top;
  const home = useHome();
  return (
    <View style={styles.screen}>
      <View
        style={{height: statusBarHeight, backgroundColor: colors.headerTop}}
      />
      {/* It also captures the goal sheet's presses while the keyboard is up. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <HomeHeader />
        <Column>
          <ProgressCard previousDays={home.data?.previousDays ?? []} />
          <GoalCard />
          <Shortcuts />
          <QueryResult query={home}>
            {({
              completedPrayers,
              suggestedPrayer,
              routineOffers,
              lastUsedCounter,
            }) => (
              <>
                <PrayerCard
                  completedPrayers={completedPrayers}
                  suggestedPrayer={suggestedPrayer}
                />
                {lastUsedCounter && <LastUsedCard counter={lastUsedCounter} />}
                <ReminderOffer />
                <RoutineList offers={routineOffers} />
              </>
            )}
          </QueryResult>
        </Column>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {paddingBottom: spacing.xl},
});

export default HomeScreen;
