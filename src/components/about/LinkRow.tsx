import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useFormMutation} from '../../hooks/common/mutations';
import {spacing} from '../../theme/spacing';
import Banner from '../common/Banner';
import Icon, {type IconName} from '../common/Icon';
import ListRow from '../common/ListRow';

interface LinkRowProps {
  icon: IconName;
  title: string;
  url: string;
}

/** Opens `url` in the browser, and shows the address when that fails. */
const LinkRow: React.FC<LinkRowProps> = ({icon, title, url}) => {
  const {t} = useTranslation();
  const {links} = useServices().dependencies;
  const {mutate: openUrl, isError} = useFormMutation(() => links.openUrl(url));
  const address = url.replace(/^https:\/\//, '');
  return (
    <>
      <ListRow
        role="link"
        icon={icon}
        title={title}
        accessory={<Icon name="open-in-new" size={18} color="textSecondary" />}
        onPress={() => openUrl()}
      />
      {isError && (
        <View style={styles.banner}>
          <Banner tone="error" message={t('about.linkFailed', {address})} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({banner: {paddingBottom: spacing.md}});

export default LinkRow;
