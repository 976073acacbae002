/** On a touch screen, a focused text field opens the on-screen keyboard over the bill. */
export function isTouchScreen(): boolean {
  return matchMedia('(pointer: coarse)').matches;
}
