import { TEMPLATES } from "./templates";
import { templateSchema } from "./templateSchema";

test.each(TEMPLATES)("$id matches the schema", (template) => {
  expect(templateSchema.safeParse(template).error).toBeUndefined();
});
