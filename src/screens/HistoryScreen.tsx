import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import AddEntrySheet from '../components/history/AddEntrySheet';
import HistoryList from '../components/history/HistoryList';
import IconButton from '../components/common/IconButton';
import ScrollColumn from '../components/common/ScrollColumn';
import TabScreen from '../components/common/TabScreen';
import QueryResult from '../components/common/QueryResult';
import {useHistoryOverview} from '../hooks/history/useHistory';
import {useToday} from '../hooks/goal/useProgress';

const HistoryScreen: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const overviewQuery = useHistoryOverview();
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
      <QueryResult query={overviewQuery}>
        {overview =>
          overview ? (
            <HistoryList overview={overview} />
          ) : (
            <ScrollColumn>
              <EmptyState
                icon="calendar-month-outline"
                title={t('history.empty.title')}
                message={t('history.empty.message')}
                action={{
                  title: t('history.empty.action'),
                  onPress: () => navigation.navigate('GeneralCounter'),
                }}>
                <Button
                  variant="plain"
                  icon="plus"
                  title={t('history.empty.addEntry')}
                  onPress={() => setIsAdding(true)}
                />
              </EmptyState>
            </ScrollColumn>
          )
        }
      </QueryResult>
      {isAdding && (
        <AddEntrySheet initialDate={today} onClose={() => setIsAdding(false)} />
      )}
    </TabScreen>
  );
};

export default HistoryScreen;
