import React from 'react';
import Icon from './Icon';

interface SelectionIconProps {
  isSelected: boolean;
}

const SelectionIcon: React.FC<SelectionIconProps> = ({isSelected}) =>
  isSelected ? (
    <Icon name="check-circle" size={24} color="primary" />
  ) : (
    <Icon name="circle-outline" size={24} color="switchTrack" />
  );

export default SelectionIcon;
