import React from 'react';

const ReminderOffer: React.FC = () => null;

export default ReminderOffer;
