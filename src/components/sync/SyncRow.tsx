import React from 'react';

const SyncRow: React.FC = () => null;

export default SyncRow;
