import { escape } from 'es-toolkit';

/** Markup in which all text is escaped. Build it with the `html` tag. */
export interface Html {
  readonly markup: string;
}

/** False and undefined render nothing, as in JSX. */
type HtmlValue = Html | string | number | false | undefined | readonly HtmlValue[];

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((part, index) => part + renderValue(values[index])).join('') };
}

function renderValue(value: HtmlValue): string {
  if (value === false || value === undefined) return '';
  if (typeof value !== 'object') return escape(String(value));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}
