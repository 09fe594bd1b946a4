import { expect, test } from "vitest";
import { descriptionHtml } from "./markdown";

test.each([
  "<script>alert(1)</script>",
  "text <script><img src=x onerror=alert(1)//</script>",
  "a <code><iframe src=x ",
  "<div>\n<img src=x>\n</div>",
  "![caption <img src=x>](https://example.test/a.png)",
  "[a](javascript:alert(1)) [b](/me) <tel:112> me@example.test",
  "[c][ref]\n\n[ref]: data:text/html,x",
  '- [x] done\n\n```html"><img src=x>\n<img src=x>\n```',
  "~<img src=x>~",
])("nothing but formatting comes of %j", (source) => {
  const tags = [...descriptionHtml(source).matchAll(/<([a-z]+)/g)].map(([, name]) => name);
  expect(tags.filter((name) => !["p", "br", "ul", "li", "pre", "code"].includes(name))).toEqual([]);
});

test("a link shows its address once, and cannot leave its attribute", () => {
  expect(descriptionHtml("[gauge](https://example.test/a)")).toContain(">gauge</a> (https://example.test/a)");
  expect(descriptionHtml("https://example.test/a")).not.toContain("(");
  expect(descriptionHtml('[a](https://example.test/"onclick="x)')).not.toContain('"onclick');
});

test("heights and numbers read as they were typed", () => {
  expect(descriptionHtml("~10 m, then 20~ m")).toContain("~10 m, then 20~ m");
  expect(descriptionHtml("~~gone~~")).toContain("<del>gone</del>");
  expect(descriptionHtml("2. two\n7. seven")).toContain('<li value="7">seven');
});

test.each([
  "2*30 m or 2*40 m",
  "[R3]: 25m",
  "[R4](25m)",
  "[Rescue](tel:0450531689)",
  "```R5\n25m\n```",
  "| No | Height |\n|-|-|\n| R6 | 25m | no anchor |",
  `${"| a ".repeat(11)}|\n${"|-".repeat(11)}|`,
])("%j prints as it was typed, since formatting would hide part of it", (source) => {
  expect(descriptionHtml(source)).toContain(source);
  expect(descriptionHtml(`- *See*\n\n${source.replace(/^/gm, "  ")}`)).toContain(source);
});

test("an ordinary table is one, with its cells read like any text", () => {
  expect(descriptionHtml("| a | b |\n|-|-|\n| 2*3 or 2*4 | x \\| y |")).toContain("<td>2*3 or 2*4</td>");
});

test("absurd nesting still prints its text", () => {
  expect(descriptionHtml(`${">".repeat(40)} deep`).match(/<blockquote>/g)).toHaveLength(9);
  expect(descriptionHtml(`${">".repeat(20_000)} deep`)).toContain("deep");
});
