import React, {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import Banner from '../Banner';

interface SuccessBannerProps {
  message: string;
}

const SuccessBanner: React.FC<SuccessBannerProps> = ({message}) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Banner icon="check-circle-outline" message={message} />;
};

export default SuccessBanner;
