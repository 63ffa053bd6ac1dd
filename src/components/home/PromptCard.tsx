import React from 'react';
import {usePrompt, type Prompt} from '../../hooks/home/usePrompt';
import ReminderOffer from '../reminder/ReminderOffer';
import GoalCard from './GoalCard';

const CARDS: Record<Prompt, React.FC> = {
  reminders: ReminderOffer,
  goal: GoalCard,
};

const PromptCard: React.FC = () => {
  const prompt = usePrompt();
  const Card = prompt && CARDS[prompt];
  return Card && <Card />;
};

export default PromptCard;
