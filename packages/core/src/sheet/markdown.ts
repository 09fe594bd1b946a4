import { encode } from "html-entities";
import { Marked } from "marked";

const markdown = new Marked({
  gfm: true,
  breaks: true,
  // With no HTML token there is no raw block either, whose text marked would pass on unescaped.
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: {
    image: ({ text }) => encode(text),
    checkbox: ({ checked }) => (checked ? "[x] " : "[ ] "),
    // Paper cannot be clicked, so a link is followed by its address.
    link({ href, text, tokens }) {
      const label = text === href ? encode(text) : this.parser.parseInline(tokens);
      if (!/^https?:\/\//i.test(href)) return label;
      const link = `<a href="${encode(href)}">${label}</a>`;
      return href.endsWith(text) ? link : `${link} (${encode(href)})`;
    },
    // "~10 m, then ~20 m" means roughly, and must not strike a height out.
    del: ({ raw }) => (raw.startsWith("~~") ? false : encode(raw)),
    // The number as it was typed, since "4." may name the fourth obstacle.
    listitem({ raw, tokens }) {
      const number = raw.match(/^\s*(\d+)/)?.[1];
      return `<li${number ? ` value="${number}"` : ""}>${this.parser.parse(tokens)}</li>`;
    },
  },
});

/** A description as HTML. Raw HTML stays text, an image gives its caption, and only http(s) links remain. */
export function descriptionHtml(source: string): string {
  try {
    return markdown.parse(source, { async: false });
  } catch {
    // Thousands of nested quotes or lists overflow the stack.
    return `<pre>${encode(source)}</pre>`;
  }
}
