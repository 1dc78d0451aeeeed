export function getRgbChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

export function applyOpacity(hexColor, opacity) {
  return `rgba(${getRgbChannels(hexColor).join(", ")}, ${opacity})`;
}
