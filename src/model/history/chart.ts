import type {DateTotal} from '../goal/progress';

export interface ChartDay extends DateTotal {
  goal?: number;
}

/** Consecutive days that have the same goal. */
interface GoalSegment {
  goal: number;
  startIndex: number;
  dayCount: number;
}

export function listGoalSegments(days: ChartDay[]): GoalSegment[] {
  const segments: GoalSegment[] = [];
  for (const [index, {goal}] of days.entries()) {
    if (goal === undefined) {
      continue;
    }
    if (goal === days[index - 1]?.goal) {
      segments[segments.length - 1].dayCount += 1;
    } else {
      segments.push({goal, startIndex: index, dayCount: 1});
    }
  }
  return segments;
}
