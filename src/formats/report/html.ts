/** Markup that is safe as it stands. Anything else that goes into `markup` is escaped, so users' text stays text. */
export class Markup {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

export type Content = Markup | string | number | null | false | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(render).join('');
  return content === null || content === false || content === undefined
    ? ''
    : String(content).replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);
}

export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + render(contents[index])).join(''));
}

export function lines(texts: readonly Content[], className = 'note'): Markup[] {
  return texts.filter(Boolean).map(text => markup`<div class="${className}" dir="auto">${text}</div>`);
}

export interface TableColumn {
  readonly heading: Content;
  readonly width: number;
  readonly figure?: boolean;
}

/** In the body of a `reportPage`, its header repeats on every page, and no row breaks over two. */
export function table(columns: readonly TableColumn[], rows: readonly (readonly Content[])[]): Markup {
  const align = (index: number): string => (columns[index]?.figure ? 'figure' : '');
  const head = columns.map(
    ({ heading, width }, index) => markup`<th class="${align(index)}" style="width:${width}%">${heading}</th>`,
  );
  const body = rows.map(
    cells => markup`<tr>${cells.map((cell, index) => markup`<td class="${align(index)}">${cell}</td>`)}</tr>`,
  );
  return markup`<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}
