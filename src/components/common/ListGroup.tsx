import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/spacing';
import Card from './Card';
import SectionTitle from './SectionTitle';

interface ListGroupProps {
  title?: string;
  children: React.ReactNode;
}

/** A card of `ListRow`s. */
const ListGroup: React.FC<ListGroupProps> = ({title, children}) => (
  <View style={styles.group}>
    {title !== undefined && <SectionTitle title={title} />}
    <Card style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  </View>
);

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  card: {paddingVertical: 0},
  // Each row draws its own top divider; these two hide the first row's.
  clip: {overflow: 'hidden'},
  rows: {marginTop: -1},
});

export default ListGroup;
