const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(hexColor: string) {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

function getRelativeLuminance(hexColor: string) {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = parseChannels(hexColor)[index] / 255;
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

/** Returns the WCAG 2 contrast ratio of two `#rrggbb` colors. */
export function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the `#rrggbb` result of drawing the `rgba(…)` color `overlay` on `background`. */
export function blendColors(overlay: string, background: string) {
  const [red, green, blue, alpha] = overlay.match(/[\d.]+/g).map(Number);
  const backgroundChannels = parseChannels(background);
  const channels = [red, green, blue].map((channel, index) =>
    Math.round(channel * alpha + backgroundChannels[index] * (1 - alpha)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}
