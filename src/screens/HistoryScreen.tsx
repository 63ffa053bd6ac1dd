import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import AddEntrySheet from '../components/history/AddEntrySheet';
import HistoryList from '../components/history/HistoryList';
import IconButton from '../components/common/IconButton';
import ScrollColumn from '../components/common/ScrollColumn';
import TabScreen from '../components/common/TabScreen';
import TaskResult from '../components/common/TaskResult';
import {useHistory} from '../hooks/history/useHistory';
import {useToday} from '../hooks/goal/useProgress';
import {spacing} from '../theme/spacing';

const HistoryScreen: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const history = useHistory();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <TabScreen
      title={t('common.tabs.History')}
      headerAction={
        <IconButton
          icon="plus"
          color="primary"
          label={t('history.entry.title')}
          onPress={() => setIsAdding(true)}
        />
      }>
      <TaskResult task={history}>
        {content =>
          content.overview ? (
            <HistoryList {...content} overview={content.overview} />
          ) : (
            <ScrollColumn>
              <EmptyState
                icon="calendar-month-outline"
                title={t('history.empty.title')}
                message={t('history.empty.message')}
                action={{
                  title: t('history.empty.action'),
                  onPress: () => navigation.navigate('GeneralCounter'),
                }}
              />
              <Button
                variant="plain"
                style={styles.addButton}
                icon="plus"
                title={t('history.empty.addEntry')}
                onPress={() => setIsAdding(true)}
              />
            </ScrollColumn>
          )
        }
      </TaskResult>
      {isAdding && (
        <AddEntrySheet initialDate={today} onClose={() => setIsAdding(false)} />
      )}
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  // Overlaps the empty state's padding, so that both fit a small phone.
  addButton: {marginTop: -spacing.xxl},
});

export default HistoryScreen;
