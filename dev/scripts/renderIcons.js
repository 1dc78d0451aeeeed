// Renders the app icon, the Android adaptive icon and the splash image into assets/: node dev/scripts/renderIcons.js
const path = require("node:path");
const sharp = require("sharp");
const { fixed, quantity } = require("../../src/theme/palette.json");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets");

/** A gauge dial above an open book, centred in a square of 1024 units. */
function drawMark(scale) {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="none" stroke="${fixed.white}"
      stroke-linecap="round" stroke-linejoin="round">
    <path d="M240 566a282 282 0 1 1 544 0" stroke-width="68" stroke-opacity="0.36"/>
    <path d="M240 566A282 282 0 0 1 693 276" stroke-width="68"/>
    <path d="M512 506l108-134" stroke="${quantity.temperature}" stroke-width="46"/>
    <circle cx="512" cy="506" r="56" fill="${fixed.white}" stroke="none"/>
    <path d="M226 690c96-30 186-20 258 30v92c-72-50-162-60-258-30zM798 690c-96-30-186-20-258 30v92c72-50 162-60 258-30z"
      fill="${fixed.white}" stroke-width="26"/>
  </g>`;
}

function drawBackground(cornerRadius) {
  return `<linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${fixed.accentFill}"/><stop offset="1" stop-color="${fixed.accentFillEnd}"/>
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#background)"/>`;
}

const IMAGES = {
  "icon.png": drawBackground(0) + drawMark(1),
  "adaptive-icon.png": drawMark(0.68),
  "splash-icon.png": drawBackground(230) + drawMark(1),
};

for (const [fileName, content] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
