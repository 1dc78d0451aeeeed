const { launchChromium } = require("./chromium");

/** Prints `html` to A4 with scripts and network disabled, and returns the PDF's bytes. */
async function printHtml(html) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route("**", (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ format: "A4", printBackground: true });
  } finally {
    await browser.close();
  }
}

module.exports = { printHtml };
