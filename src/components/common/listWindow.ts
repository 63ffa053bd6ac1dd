/**
 * The `windowSize` of a virtualized list, in screen heights: the visible one,
 * and one on either side. React Native's default renders ten on either side.
 */
export const LIST_WINDOW_SIZE = 3;
