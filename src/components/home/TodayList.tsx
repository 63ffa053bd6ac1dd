import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Counter} from '../../model/counter/counter';
import type {DayPlan} from '../../model/home/dayPlan';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ListGroup from '../common/ListGroup';
import SectionTitle from '../common/SectionTitle';
import Touchable from '../common/Touchable';
import LastUsedRow from './LastUsedRow';
import TodayEditor from './TodayEditor';
import TodayRow from './TodayRow';

interface TodayListProps {
  plan: DayPlan;
  lastUsedCounter: Counter | undefined;
}

const TodayList: React.FC<TodayListProps> = ({plan, lastUsedCounter}) => {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View>
      <View style={styles.header}>
        <SectionTitle title={t('common.today')} />
        <Touchable onPress={() => setIsEditing(true)} style={styles.edit}>
          <AppText variant="label" color="primary" align="end">
            {t('home.list.edit')}
          </AppText>
        </Touchable>
      </View>
      {lastUsedCounter || plan.listedItems.length > 0 ? (
        <ListGroup>
          {lastUsedCounter && <LastUsedRow counter={lastUsedCounter} />}
          {plan.listedItems.map(item => (
            <TodayRow key={item.key} item={item} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <AppText variant="caption" color="textSecondary">
            {t('home.list.empty')}
          </AppText>
        </Card>
      )}
      {isEditing && (
        <TodayEditor items={plan.items} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
  edit: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
});

export default TodayList;
