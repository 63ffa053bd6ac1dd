import React from 'react';

const DhikrDetailScreen: React.FC = () => null;

export default DhikrDetailScreen;
