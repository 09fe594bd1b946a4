import { encode } from "html-entities";
import { Marked } from "marked";
import { readDescription } from "../description";

const printer = new Marked({
  renderer: {
    image: ({ text }) => encode(text),
    checkbox: ({ checked }) => (checked ? "[x] " : "[ ] "),
    // Paper cannot be clicked, so a link is followed by its address.
    link({ href, text, tokens }) {
      const label = text === href ? encode(text) : this.parser.parseInline(tokens);
      const link = `<a href="${encode(href)}">${label}</a>`;
      return href.endsWith(text) ? link : `${link} (${encode(href)})`;
    },
    // The number as it was typed, since "4." may name the fourth obstacle.
    listitem({ raw, tokens }) {
      const number = raw.match(/^\s*(\d+)/)?.[1];
      return `<li${number ? ` value="${number}"` : ""}>${this.parser.parse(tokens)}</li>`;
    },
  },
});

/** A description as HTML, in which an image gives its caption. */
export function descriptionHtml(source: string): string {
  return printer.parser(readDescription(source));
}
