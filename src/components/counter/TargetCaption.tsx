import React from 'react';
import {useTranslation} from 'react-i18next';
import AppText, {type AppTextProps} from '../common/AppText';

interface TargetCaptionProps extends Pick<AppTextProps, 'variant'> {
  target: number;
}

/** The "of 33" beside a count, which a tap does not render. */
const TargetCaption: React.FC<TargetCaptionProps> = ({target, variant}) => {
  const {t} = useTranslation();
  return (
    <AppText variant={variant} color="textSecondary" isCompact>
      {t('common.ofTotal', {total: target})}
    </AppText>
  );
};

export default React.memo(TargetCaption);
