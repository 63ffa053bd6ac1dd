import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useWeekdays} from '../../hooks/common/useWeekdays';
import {useCopyRoutine} from '../../hooks/library/useCopyRoutine';
import {useLibrary} from '../../hooks/library/useLibrary';
import {useTitles} from '../../hooks/library/useTitles';
import {useSettings} from '../../hooks/settings/useSettings';
import {joinPhrases} from '../../i18n/joinPhrases';
import {
  DAILY_ROUTINE_IDS,
  getBuiltInRoutine,
} from '../../model/routine/routines';
import {MIN_TOUCH_SIZE} from '../../theme/spacing';
import IconBadge from '../common/IconBadge';
import IconButton from '../common/IconButton';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';

/** The user's routines, and the two ways to create one. */
const RoutineRows: React.FC = () => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const navigation = useNavigation();
  const {customRoutines} = useLibrary();
  const {getRunTitle} = useTitles();
  const {describeWeekdays} = useWeekdays();
  const copyRoutine = useCopyRoutine();
  const {enabledSteps, afterPrayerRoutineId} = useSettings(
    state => state.device,
  );
  const [isChoosingCopy, setIsChoosingCopy] = useState(false);

  return (
    <ListGroup title={t('library.routine.listTitle')}>
      {customRoutines.map(({id: routineId, steps, weekdays}) => {
        const title = getRunTitle({routineId, prayer: 'none'});
        const stepCount = t('home.routines.stepCount', {count: steps.length});
        return (
          <View key={routineId} style={styles.routine}>
            <ListRow
              artwork={<IconBadge name="format-list-checks" />}
              title={title}
              caption={joinPhrases(
                [stepCount, describeWeekdays(weekdays)],
                language,
              )}
              accessory={<View style={styles.buttonSpace} />}
              onPress={() => navigation.navigate('Sequence', {routineId})}
            />
            <IconButton
              icon="pencil-outline"
              label={t('library.editNamed', {title})}
              onPress={() => navigation.navigate('RoutineForm', {routineId})}
              style={styles.button}
            />
          </View>
        );
      })}
      <ListRow
        icon="plus"
        title={t('library.routine.create')}
        onPress={() => navigation.navigate('RoutineForm')}
      />
      <ListRow
        icon="content-copy"
        title={t('library.routine.copy')}
        caption={t('library.routine.copyCaption')}
        onPress={() => setIsChoosingCopy(true)}
      />
      {isChoosingCopy && (
        <Sheet
          title={t('library.routine.copy')}
          onClose={() => setIsChoosingCopy(false)}>
          <ListGroup>
            {[...DAILY_ROUTINE_IDS, afterPrayerRoutineId].map(routineId => (
              <ListRow
                key={routineId}
                title={getRunTitle({routineId, prayer: 'none'})}
                onPress={() => {
                  setIsChoosingCopy(false);
                  copyRoutine(
                    getBuiltInRoutine(routineId, enabledSteps),
                    'none',
                  );
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  routine: {justifyContent: 'center'},
  // The button is a sibling of the row, since VoiceOver skips a nested one.
  button: {position: 'absolute', end: 0},
  buttonSpace: {width: MIN_TOUCH_SIZE},
});

export default RoutineRows;
