import React from 'react';

const AboutScreen: React.FC = () => null;

export default AboutScreen;
