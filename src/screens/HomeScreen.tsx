import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Column from '../components/common/Column';
import QueryResult from '../components/common/QueryResult';
import DueButton, {dueRowStyle} from '../components/home/DueButton';
import HomeHeader from '../components/home/HomeHeader';
import NothingDue from '../components/home/NothingDue';
import PrayerString from '../components/home/PrayerString';
import ProgressCard from '../components/home/ProgressCard';
import PromptCard from '../components/home/PromptCard';
import SeasonLine from '../components/home/SeasonLine';
import Shortcuts from '../components/home/Shortcuts';
import TodayList from '../components/home/TodayList';
import SyncPromptCard from '../components/sync/SyncPromptCard';
import {useHome} from '../hooks/home/useHome';
import {useSky} from '../hooks/home/useSky';
import {spacing} from '../theme/spacing';

const HomeScreen: React.FC = () => {
  const sky = useSky();
  const statusBarHeight = useSafeAreaInsets().top;
  const home = useHome();
  const plan = home.data?.plan;

  const renderDueAction = (): React.ReactNode => {
    if (!plan) {
      // Reserves the button's height, so that nothing moves under a finger.
      return home.isPending && <View style={dueRowStyle} />;
    }
    return plan.dueItem ? <DueButton item={plan.dueItem} /> : <NothingDue />;
  };

  return (
    <View style={styles.screen}>
      <View style={{height: statusBarHeight, backgroundColor: sky.top}} />
      {/* It also captures the goal sheet's presses while the keyboard is up. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <HomeHeader>
          <PrayerString
            completedPrayers={plan?.completedPrayers ?? []}
            duePrayer={plan?.duePrayer}
          />
        </HomeHeader>
        <Column>
          <ProgressCard
            previousDays={home.data?.previousDays ?? []}
            dueAction={renderDueAction()}
          />
          <SyncPromptCard />
          <Shortcuts />
          <SeasonLine />
          <PromptCard />
          <QueryResult query={home}>
            {content => (
              <TodayList
                plan={content.plan}
                lastUsedCounter={content.lastUsedCounter}
              />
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
