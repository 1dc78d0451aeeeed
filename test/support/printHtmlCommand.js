// Reads HTML from standard input and writes its PDF to standard output.
const { text: readText } = require("node:stream/consumers");
const { printHtml } = require("../../dev/server/printHtml");

readText(process.stdin)
  .then(printHtml)
  .then((pdfBytes) => process.stdout.write(pdfBytes));
