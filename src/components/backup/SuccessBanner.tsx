import React from 'react';
import {useAnnouncement} from '../../hooks/common/useAnnouncement';
import Banner from '../common/Banner';

interface SuccessBannerProps {
  message: string;
}

const SuccessBanner: React.FC<SuccessBannerProps> = ({message}) => {
  useAnnouncement(message);
  return <Banner icon="check-circle-outline" message={message} />;
};

export default SuccessBanner;
