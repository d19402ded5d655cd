const { FONT_FAMILIES, TYPE_SCALE } = require("./lib/theme/tokens");
const { COLOR_VARIABLE_NAMES } = require("./lib/theme/css-variables");

/** @param {number} points */
const scaleLength = (points) => `calc(${points}px * var(--text-scale))`;

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./components/**/*.tsx"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each Geist weight is its own family, so `font-bold` sets the family and never the weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: Object.fromEntries(COLOR_VARIABLE_NAMES.map((name) => [name, `var(--${name})`])),
    fontSize: Object.fromEntries(
      Object.entries(TYPE_SCALE).map(([name, { fontSize, lineHeight }]) => [
        name,
        [scaleLength(fontSize), scaleLength(lineHeight)],
      ]),
    ),
    extend: { fontFamily: FONT_FAMILIES },
  },
};
