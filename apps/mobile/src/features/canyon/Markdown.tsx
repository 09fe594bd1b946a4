import { decode } from "html-entities";
import { lexer, type MarkedToken, type Token, type Tokens } from "marked";
import { Fragment, type ReactElement, type ReactNode, useDeferredValue, useMemo } from "react";
import { Text as Span, StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { toWebPage } from "@/ui/links";
import { useTheme } from "@/ui/theme";

/** More than a screenful, though the blank lines between blocks count too. */
const FIRST_BLOCKS = 30;

/** A description as native text. Raw HTML stays text, an image gives its caption, and only http(s) links open. */
export function Markdown({ source }: { source: string }): ReactElement {
  const content = useMemo(() => {
    try {
      // People end lines with Enter, and expect to see them so.
      return each(lexer(source, { gfm: true, breaks: true }), block);
    } catch {
      // Thousands of nested quotes or lists overflow the stack.
      return [
        <Text key="source" variant="bodyLarge">
          {source}
        </Text>,
      ];
    }
  }, [source]);
  // The top shows at once. The rest, and any change, is drawn without holding up a tap or a key.
  const shown = useDeferredValue(content, content.slice(0, FIRST_BLOCKS));
  return <View style={styles.blocks}>{shown}</View>;
}

type Draw = (token: MarkedToken, depth: number) => ReactNode;

/** Deeper than this there is no width left to indent, and native views overflow their stack. */
const MAX_DEPTH = 8;

function each(tokens: Token[], draw: Draw, depth = 0): ReactNode[] {
  return tokens.map((token, index) => (
    <Fragment key={index}>
      {depth > MAX_DEPTH ? <Text>{token.raw}</Text> : draw(token as MarkedToken, depth + 1)}
    </Fragment>
  ));
}

function block(token: MarkedToken, depth: number): ReactNode {
  switch (token.type) {
    case "space":
    case "def":
      return null;
    case "hr":
      return <Divider />;
    case "heading":
      return (
        <Text
          variant={token.depth <= 2 ? "titleLarge" : "titleMedium"}
          role="heading"
          aria-level={2}
          style={styles.heading}
        >
          {each(token.tokens, inline)}
        </Text>
      );
    case "blockquote":
      return <Quote>{each(token.tokens, block, depth)}</Quote>;
    case "list":
      return <List list={token} depth={depth} />;
    case "table":
      return <Table table={token} />;
    default:
      return (
        <Text selectable variant="bodyLarge">
          {inline(token, 0)}
        </Text>
      );
  }
}

function inline(token: MarkedToken, depth: number): ReactNode {
  switch (token.type) {
    case "br":
      return "\n";
    case "paragraph":
    case "text":
      return token.tokens ? each(token.tokens, inline, depth) : decode(token.text, { scope: "strict" });
    case "strong":
    case "em":
      // "2*30 m or 2*40 m" is a product, and must not read as 230 m.
      if (/^\*\d.*\d\*$/s.test(token.raw)) return token.raw;
      return <Span style={styles[token.type]}>{each(token.tokens, inline, depth)}</Span>;
    case "del":
      // "~10 m, then ~20 m" means roughly, and must not strike a height out.
      if (!token.raw.startsWith("~~")) return token.raw;
      return <Span style={styles.del}>{each(token.tokens, inline, depth)}</Span>;
    case "link":
      if (!/^https?:\/\//i.test(token.href)) return each(token.tokens, inline, depth);
      return <Link href={token.href}>{each(token.tokens, inline, depth)}</Link>;
    case "image":
    case "escape":
    case "code":
    case "codespan":
      return token.text;
    default:
      return token.raw;
  }
}

function Link({ href, children }: { href: string; children: ReactNode }): ReactElement {
  const { palette } = useTheme();
  return (
    <Span {...toWebPage(href)} style={[styles.link, { color: palette.primary }]}>
      {children}
    </Span>
  );
}

function Quote({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.blocks, styles.quote, { borderColor: useTheme().palette.outline }]}>{children}</View>
  );
}

function List({ list, depth }: { list: Tokens.List; depth: number }): ReactElement {
  // The number as it was typed, since "4." may name the fourth obstacle.
  const item: Draw = (token) => (
    <View role="listitem" style={styles.item}>
      <Text variant="bodyLarge">{list.ordered ? token.raw.match(/\d+[.)]/)?.[0] : "•"}</Text>
      <View style={styles.cell}>{each((token as Tokens.ListItem).tokens, block, depth)}</View>
    </View>
  );
  return (
    <View role="list" style={styles.items}>
      {each(list.items, item)}
    </View>
  );
}

function Table({ table }: { table: Tokens.Table }): ReactElement {
  const { palette } = useTheme();
  const rows = [table.header, ...table.rows].map((cells, row) => (
    <View key={row} role="row" style={[styles.row, { borderColor: palette.line }]}>
      {cells.map(({ tokens, header }, column) => (
        <Text key={column} role="cell" variant={header ? "titleSmall" : "bodyMedium"} style={styles.cell}>
          {each(tokens, inline)}
        </Text>
      ))}
    </View>
  ));
  return <View role="table">{rows}</View>;
}

const styles = StyleSheet.create({
  blocks: { gap: 12 },
  heading: { marginTop: 6 },
  strong: { fontWeight: "700" },
  em: { fontStyle: "italic" },
  del: { textDecorationLine: "line-through" },
  link: { textDecorationLine: "underline" },
  quote: { borderLeftWidth: 3, paddingLeft: 12 },
  items: { gap: 4 },
  item: { flexDirection: "row", gap: 8 },
  row: { flexDirection: "row", gap: 8, borderBottomWidth: 1, paddingVertical: 6 },
  cell: { flex: 1 },
});
