import React from 'react';
import {useTheme} from '../../contexts/ThemeContext';
import {formatNumber} from '../../i18n/formatNumber';
import {joinPhrases} from '../../i18n/joinPhrases';
import ListRow, {type ListRowProps} from '../common/ListRow';

interface AmountRowProps extends Pick<ListRowProps, 'icon' | 'title'> {
  amount: number;
  /** The phrases of the caption. */
  details?: string[];
}

/** Renders nothing when `amount` is 0. */
const AmountRow: React.FC<AmountRowProps> = ({
  amount,
  details,
  ...rowProps
}) => {
  const {language, locale} = useTheme();
  return amount > 0 ? (
    <ListRow
      {...rowProps}
      caption={details && joinPhrases(details, language)}
      value={formatNumber(amount, locale)}
    />
  ) : null;
};

export default AmountRow;
