import React from 'react';

const ReminderRows: React.FC = () => null;

export default ReminderRows;
