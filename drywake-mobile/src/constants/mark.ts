/** A kayak from above and the wake it leaves, in a box of 100. The hull is filled, the wake stroked. */
export const MARK = {
  hull: 'M50 12C60 30 60 52 50 72C40 52 40 30 50 12ZM50 36C46 39 46 48 50 50C54 48 54 39 50 36Z',
  wake: 'M35 42Q29 56 18 66M65 42Q71 56 82 66M41 68Q38 77 31 84M59 68Q62 77 69 84',
  wakeWidth: 5.5,
};
