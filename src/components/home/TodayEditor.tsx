import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useItemPresenter} from '../../hooks/home/useItemPresenter';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import type {TodayItem} from '../../model/home/dayPlan';
import {
  arrangeItems,
  hideItem,
  moveItem,
  showItem,
} from '../../model/home/todayLayout';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import LibraryRow from '../library/LibraryRow';
import NewGoalRow from '../longTermGoal/NewGoalRow';

interface TodayEditorProps {
  items: TodayItem[];
  onClose: () => void;
}

const TodayEditor: React.FC<TodayEditorProps> = ({items, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const presentItem = useItemPresenter();
  const isLargeText = useLargeText();
  const [layout, setLayout] = useDeviceSetting('todayLayout');
  const {visibleItems, hiddenItems} = arrangeItems(
    items.map(item => ({key: item.key, title: presentItem(item).title})),
    layout,
  );
  const move = (index: number, offset: -1 | 1): void =>
    setLayout(moveItem(layout, visibleItems, index, offset));

  return (
    <Sheet title={t('home.list.editTitle')} onClose={onClose}>
      {visibleItems.length > 0 && (
        <ListGroup title={t('home.list.shown')}>
          {visibleItems.map(({key, title}, index) => (
            <ListRow
              key={key}
              title={title}
              accessory={
                <View style={!isLargeText && styles.controls}>
                  <IconButton
                    icon="arrow-up"
                    label={t('home.list.up', {title})}
                    disabled={index === 0}
                    onPress={() => move(index, -1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={t('home.list.down', {title})}
                    disabled={index === visibleItems.length - 1}
                    onPress={() => move(index, 1)}
                  />
                  <IconButton
                    icon="eye-off-outline"
                    label={t('home.list.hide', {title})}
                    onPress={() => setLayout(hideItem(layout, key))}
                  />
                </View>
              }
            />
          ))}
        </ListGroup>
      )}
      {hiddenItems.length > 0 && (
        <ListGroup title={t('home.list.hidden')}>
          {hiddenItems.map(({key, title}) => (
            <ListRow
              key={key}
              title={title}
              aria-label={t('home.list.add', {title})}
              accessory={<Icon name="plus-circle-outline" color="primary" />}
              onPress={() => setLayout(showItem(layout, key))}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="playlist-plus"
          title={t('library.routine.create')}
          onPress={() => {
            onClose();
            navigation.navigate('RoutineForm');
          }}
        />
        <NewGoalRow onNavigate={onClose} />
        <LibraryRow onNavigate={onClose} />
      </ListGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  controls: {flexDirection: 'row'},
});

export default TodayEditor;
