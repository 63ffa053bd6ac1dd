import React from 'react';
import ListRow, {type ListRowProps} from './ListRow';
import SwitchIndicator from './SwitchIndicator';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'icon' | 'caption' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const SwitchRow: React.FC<SwitchRowProps> = ({isOn, onChange, ...rowProps}) => (
  <ListRow
    {...rowProps}
    role="switch"
    aria-checked={isOn}
    accessory={<SwitchIndicator isOn={isOn} />}
    onPress={() => onChange(!isOn)}
  />
);

export default SwitchRow;
