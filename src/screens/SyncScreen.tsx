import React from 'react';

const SyncScreen: React.FC = () => null;

export default SyncScreen;
