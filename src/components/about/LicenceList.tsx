import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listLicences, type Licence} from '../../model/settings/licences';
import {spacing} from '../../theme/spacing';
import Card from '../common/Card';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import LegalText from './LegalText';

/** One row for each licence, which opens its components and its text. */
const LicenceList: React.FC = () => {
  const {t} = useTranslation();
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <>
      <ListGroup title={t('about.licences.title')}>
        {listLicences().map(licence => (
          <ListRow
            key={licence.id}
            title={licence.name}
            caption={t('about.licences.componentCount', {
              count: licence.components.length,
            })}
            onPress={() => setOpenLicence(licence)}
          />
        ))}
      </ListGroup>
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <Card style={styles.components}>
            {openLicence.components.map(({name, copyright}) => (
              <View key={name} accessible>
                <LegalText variant="label">{name}</LegalText>
                {copyright !== null && <LegalText>{copyright}</LegalText>}
              </View>
            ))}
          </Card>
          {openLicence.text.split('\n\n').map((paragraph, index) => (
            <LegalText key={index}>{paragraph}</LegalText>
          ))}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  components: {gap: spacing.md},
});

export default LicenceList;
