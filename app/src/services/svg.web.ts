/** The browser's own elements, which keeps react-native-svg out of the first download. */
export const [Svg, Path] = ['svg', 'path'];
