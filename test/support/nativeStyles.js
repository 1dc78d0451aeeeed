import { parseSync, traverse } from "@babel/core";
import { execFileSync } from "node:child_process";
import fs from "node:fs";

const CLASS_HOLDER_PATTERN = /(className|classes)$/i;
const PARSE_OPTIONS = { configFile: false, babelrc: false, parserOpts: { plugins: ["jsx"] } };

/** Returns the CSS that NativeWind's Metro integration generates for `platform`. */
export function generateCss(platform) {
  return execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", "global.css", "--no-autoprefixer"],
    {
      env: { ...process.env, NATIVEWIND_OS: platform },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
}

/** Matches `className=`, `className:`, `const KEY_CLASSES =` and `mergeClasses(…)`. */
function isClassHolder({ node }) {
  const identifier = node.name ?? node.key ?? node.id ?? node.callee;
  return CLASS_HOLDER_PATTERN.test(identifier?.name);
}

function listFileClasses(filePath) {
  const classNames = [];
  function addClasses(path, text) {
    if (!path.parentPath.isBinaryExpression() && path.findParent(isClassHolder)) {
      classNames.push(...text.split(" ").filter(Boolean));
    }
  }
  traverse(parseSync(fs.readFileSync(filePath, "utf8"), PARSE_OPTIONS), {
    StringLiteral: (path) => addClasses(path, path.node.value),
    TemplateElement: (path) => addClasses(path, path.node.value.cooked),
  });
  return classNames;
}

/** Returns each class name that occurs in App.js or under src/. */
export function listUsedClasses() {
  const filePaths = fs
    .readdirSync("src", { recursive: true })
    .filter((path) => /^(components|navigation|screens|theme)\b.*(?<!\.test)\.js$/.test(path))
    .map((path) => `src/${path}`);
  return [...new Set(["App.js", ...filePaths].flatMap(listFileClasses))];
}
