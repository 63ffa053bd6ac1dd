import React from 'react';
import Icon from './Icon';
import ListRow, {type ListRowProps} from './ListRow';

interface OptionRowProps
  extends Pick<
    ListRowProps,
    'title' | 'icon' | 'caption' | 'value' | 'onPress'
  > {
  isSelected: boolean;
}

const OptionRow: React.FC<OptionRowProps> = ({isSelected, ...rowProps}) => (
  <ListRow
    {...rowProps}
    role="radio"
    aria-checked={isSelected}
    accessory={
      isSelected ? (
        <Icon name="check-circle" size={24} color="primary" />
      ) : (
        <Icon name="circle-outline" size={24} color="switchTrack" />
      )
    }
  />
);

export default OptionRow;
