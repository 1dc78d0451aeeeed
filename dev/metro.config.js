const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { handlePreviewRequest } = require("./server/handlePreviewRequest");

const repositoryDirectory = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryDirectory];
config.resolver.assetExts.push("wasm");
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handlePreviewRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = withNativeWind(config, {
  input: path.join(repositoryDirectory, "global.css"),
  configPath: path.join(repositoryDirectory, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
