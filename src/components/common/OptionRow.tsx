import React from 'react';
import ListRow, {type ListRowProps} from './ListRow';
import SelectionIcon from './SelectionIcon';

interface OptionRowProps
  extends Pick<
    ListRowProps,
    'title' | 'icon' | 'caption' | 'value' | 'hasDivider' | 'onPress'
  > {
  isSelected: boolean;
}

const OptionRow: React.FC<OptionRowProps> = ({isSelected, ...rowProps}) => (
  <ListRow
    {...rowProps}
    role="radio"
    aria-checked={isSelected}
    accessory={<SelectionIcon isSelected={isSelected} />}
  />
);

export default OptionRow;
