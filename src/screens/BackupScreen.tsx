import React from 'react';

const BackupScreen: React.FC = () => null;

export default BackupScreen;
