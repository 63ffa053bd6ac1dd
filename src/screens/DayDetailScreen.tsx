import React from 'react';

const DayDetailScreen: React.FC = () => null;

export default DayDetailScreen;
