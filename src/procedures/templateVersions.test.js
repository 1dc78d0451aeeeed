import { createHash } from "node:crypto";
import TEMPLATE_CHECKSUMS from "../../test/support/templateChecksums.json";
import { TEMPLATES } from "./templates";

// A phone keeps the first JSON that it stores for an id and version, so an edit under the same version never reaches it.
// On failure, raise `version` and add its checksum to templateChecksums.json. Never change an existing checksum.
test.each(TEMPLATES)("$id has the content that was released as version $version", (template) => {
  const checksum = createHash("sha256").update(JSON.stringify(template)).digest("hex").slice(0, 12);

  expect(checksum).toBe(TEMPLATE_CHECKSUMS[`${template.id}@${template.version}`]);
});
