import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_BY_BREAKPOINT = {
  /** An icon rail replaces the bottom tabs, and dialogs replace sheets. */
  tablet: 768,
  /** The sidebar replaces the rail. */
  desktop: 1024,
  /** A plan's map fits beside its checkpoints. */
  splitView: 1180,
};

export function useBreakpoint(breakpoint: keyof typeof MIN_WIDTH_BY_BREAKPOINT): boolean {
  return useWindowDimensions().width >= MIN_WIDTH_BY_BREAKPOINT[breakpoint];
}
