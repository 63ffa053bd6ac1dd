import React from 'react';

const CollectionScreen: React.FC = () => null;

export default CollectionScreen;
