import {createContext, useContext} from 'react';

export interface Count {
  count: number;
  target: number | null;
  /** Screen readers count by activating the ring or the strip. */
  onTap: () => void;
}

/** Carries the count past the text and the layout, so a tap renders neither. */
export const CountContext = createContext<Count | null>(null);

export function useCount(): Count {
  const count = useContext(CountContext);
  if (!count) {
    throw new Error('useCount requires an enclosing CountContext');
  }
  return count;
}
