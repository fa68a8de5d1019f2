import { PITCH_COLORS } from '../../constants/theme';

/** Returns the default away red, or the default home blue against a #RRGGBB kit that is reddish. */
export function pickOpponentColor(kitColor: string): string {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) =>
    parseInt(kitColor.slice(offset, offset + 2), 16),
  );
  return red > 1.4 * Math.max(green, blue) ? PITCH_COLORS.home : PITCH_COLORS.away;
}
