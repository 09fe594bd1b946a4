import { defineConfig } from "drizzle-kit";

// After a change to the schema, run `npx drizzle-kit generate --name WHAT` in this folder.
export default defineConfig({
  dialect: "postgresql",
  schema: "src/db/schema.ts",
  out: "migrations",
  casing: "snake_case",
});
