import React from 'react';

const HistoryScreen: React.FC = () => null;

export default HistoryScreen;
