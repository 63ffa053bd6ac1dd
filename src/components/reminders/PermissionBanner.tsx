import React from 'react';

const PermissionBanner: React.FC = () => null;

export default PermissionBanner;
