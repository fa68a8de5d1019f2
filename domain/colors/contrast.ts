function computeLuminance(hexColor: string): number {
  const readChannel = (offset: number): number => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two #RRGGBB colours. */
export function computeContrastRatio(firstColor: string, secondColor: string): number {
  const first = computeLuminance(firstColor);
  const second = computeLuminance(secondColor);
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}

/** Returns black or white, whichever contrasts more with backgroundColor. */
export function pickTextColor(backgroundColor: string): string {
  return computeContrastRatio(backgroundColor, '#000000') >
    computeContrastRatio(backgroundColor, '#FFFFFF')
    ? '#000000'
    : '#FFFFFF';
}
