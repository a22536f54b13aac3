const USUAL_FONT_SIZE = 16;

// react-native-web sizes text in pixels, which the browser's font size setting does not reach.
export default Math.max(parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE, 1);
