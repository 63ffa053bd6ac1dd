import React from 'react';
import Icon from './Icon';

/** The trailing icon of a row or a card that opens another screen or a sheet. */
const DisclosureIcon: React.FC = () => (
  <Icon name="chevron-right" size={20} color="textSecondary" />
);

export default DisclosureIcon;
