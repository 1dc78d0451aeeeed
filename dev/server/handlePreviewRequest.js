const fs = require("node:fs");
const { text: readText } = require("node:stream/consumers");
const { printHtml } = require("./printHtml");

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];

// Metro cannot bundle pdf.js, so the preview's PDF view loads it as ES modules.
const MODULE_PATHS = {
  "/preview/pdf.mjs": require.resolve("pdfjs-dist/build/pdf.min.mjs"),
  "/preview/pdf.worker.mjs": require.resolve("pdfjs-dist/build/pdf.worker.min.mjs"),
};

function isFromLocalPreview(request) {
  return (
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress) && request.headers["sec-fetch-site"] === "same-origin"
  );
}

async function handlePrintRequest(request, response) {
  if (!isFromLocalPreview(request)) {
    response.writeHead(403).end("The print endpoint accepts only same-origin requests from a loopback address");
    return;
  }
  try {
    const pdfBytes = await printHtml(await readText(request));
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdfBytes);
  } catch (error) {
    console.error(error);
    response.writeHead(500).end(error.message);
  }
}

/** Serves the endpoints that the browser stand-ins use, and calls `next` for every other request. */
function handlePreviewRequest(request, response, next) {
  if (request.method === "POST" && request.url === "/preview/print") {
    handlePrintRequest(request, response);
  } else if (request.url in MODULE_PATHS) {
    fs.createReadStream(MODULE_PATHS[request.url]).pipe(response.writeHead(200, { "Content-Type": "text/javascript" }));
  } else if (request.url === "/favicon.ico") {
    response.writeHead(204).end();
  } else {
    next();
  }
}

module.exports = { handlePreviewRequest };
