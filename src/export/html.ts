import escapeHtml from 'escape-html';

/** Markup that is safe to embed without escaping. */
export type Html = { readonly markup: string };

export type HtmlContent = Html | string | number | false | null | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return typeof content === 'object' ? content.markup : escapeHtml(String(content));
}

/** A template tag that escapes every interpolated value, except the result of another `html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(serializeContent)) };
}
