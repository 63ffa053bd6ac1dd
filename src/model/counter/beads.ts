export const BEAD_COUNT = 33;
const MAX_BEAD_COUNT = 34;

interface BeadProgress {
  beadCount: number;
  /** Fractional while the current bead fills; from 0 to `beadCount`. */
  filledBeadCount: number;
}

/** Maps `count` out of `target` to beads: one a tap for a short target. */
export function getBeadProgress(count: number, target: number): BeadProgress {
  const beadCount = target <= MAX_BEAD_COUNT ? target : BEAD_COUNT;
  return {
    beadCount,
    filledBeadCount: (Math.min(count, target) * beadCount) / target,
  };
}
