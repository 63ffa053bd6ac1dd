import React, {useState} from 'react';
import Hint from '../common/Hint';
import type {IconName} from '../common/Icon';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import OptionRow from '../common/OptionRow';
import Sheet from '../common/Sheet';

interface ChoiceRowProps<Option extends string | number> {
  icon: IconName;
  title: string;
  /** Explains the setting inside its sheet. */
  hint?: string;
  options: readonly Option[];
  selectedOption: Option;
  getOptionTitle: (option: Option) => string;
  onSelect: (option: Option) => void;
  /** Shows the effect of the choice; the sheet then stays open. */
  preview?: React.ReactNode;
}

/** A setting that opens a sheet of options. */
function ChoiceRow<Option extends string | number>({
  icon,
  title,
  hint,
  options,
  selectedOption,
  getOptionTitle,
  onSelect,
  preview,
}: ChoiceRowProps<Option>): React.ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectOption = (option: Option): void => {
    onSelect(option);
    setIsOpen(preview !== undefined);
  };
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={getOptionTitle(selectedOption)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {hint !== undefined && <Hint text={hint} />}
          {preview}
          <ListGroup>
            {options.map(option => (
              <OptionRow
                key={option}
                title={getOptionTitle(option)}
                isSelected={option === selectedOption}
                onPress={() => selectOption(option)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

export default ChoiceRow;
