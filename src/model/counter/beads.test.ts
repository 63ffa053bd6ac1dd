import {getBeadProgress} from './beads';

it('has one bead a tap for a target up to 34', () => {
  expect(getBeadProgress(20, 34)).toEqual({beadCount: 34, filledBeadCount: 20});
});

it('fills part of a bead for a larger target', () => {
  expect(getBeadProgress(50, 100)).toEqual({
    beadCount: 33,
    filledBeadCount: 16.5,
  });
});

it('stays full past the target', () => {
  expect(getBeadProgress(700, 500).filledBeadCount).toBe(33);
});
