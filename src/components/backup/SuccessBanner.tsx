import React from 'react';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import Banner from '../Banner';

interface SuccessBannerProps {
  message: string;
}

const SuccessBanner: React.FC<SuccessBannerProps> = ({message}) => {
  useAnnouncement(message);
  return <Banner icon="check-circle-outline" message={message} />;
};

export default SuccessBanner;
