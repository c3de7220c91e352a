/** HTML that is safe to insert as it stands. */
export class Markup {
  constructor(readonly text: string) {}
}

type Content = Markup | string | null | false | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(render).join('');
  return (content || '').replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
}

/** A template in which every inserted string stays text. */
export const html = (parts: TemplateStringsArray, ...inserted: Content[]): Markup =>
  new Markup(String.raw({ raw: parts }, ...inserted.map(render)));

/** Text as a CSS string, with every character escaped. */
export const cssString = (text: string): string =>
  `"${[...text].map(letter => `\\${letter.codePointAt(0)?.toString(16)} `).join('')}"`;
