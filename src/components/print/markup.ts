import { escapeUTF8 } from 'entities';

type Attributes = Readonly<Record<string, string | number>>;

/** SVG attributes that are not written in kebab case. */
const CAMEL_CASE_ATTRIBUTES = ['viewBox'];

/** Serialised elements. Only `createElement` makes one, so a plain string is always text. */
export interface Markup {
  readonly html: string;
}

/** Serialises an element, with its attribute values and text children escaped. */
export function createElement(
  tag: string,
  attributes: Attributes,
  children: readonly (Markup | string)[] = [],
): Markup {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${formatAttributeName(name)}="${formatAttributeValue(value)}"`)
    .join('');
  const content = children
    .map((child) => (typeof child === 'string' ? escapeUTF8(child) : child.html))
    .join('');
  return { html: `<${tag}${attributeText}>${content}</${tag}>` };
}

function formatAttributeName(name: string): string {
  if (CAMEL_CASE_ATTRIBUTES.includes(name)) return name;
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function formatAttributeValue(value: string | number): string {
  return typeof value === 'number' ? String(Number(value.toFixed(3))) : escapeUTF8(value);
}
