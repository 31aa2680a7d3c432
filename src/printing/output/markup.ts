import { escapeUTF8 } from 'entities';

import { memoize } from '@/domain/memoize';

type Attributes = Readonly<Record<string, string | number>>;

/** SVG attributes that are not written in kebab case. */
const CAMEL_CASE_ATTRIBUTES = ['viewBox'];

/** An HTML or SVG element. A string among its children is always text. */
export interface MarkupElement<Tag extends string = string> {
  readonly tag: Tag;
  /** Named as React names them. */
  readonly attributes: Attributes;
  readonly children: readonly (MarkupElement<Tag> | string)[];
}

export function createElement<Tag extends string>(
  tag: Tag,
  attributes: Attributes,
  children: MarkupElement<Tag>['children'] = [],
): MarkupElement<Tag> {
  return { tag, attributes, children };
}

/** Serialises `element`, with its attribute values and its text escaped. */
export function serializeElement(element: MarkupElement | string): string {
  if (typeof element === 'string') return escapeUTF8(element);
  return wrapMarkup(element, element.children.map(serializeElement).join(''));
}

/** Returns `markup`, which must be serialised already, between the tags of an element. */
export function wrapMarkup({ tag, attributes }: MarkupElement, markup: string): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${formatAttributeName(name)}="${formatAttributeValue(value)}"`)
    .join('');
  return `<${tag}${attributeText}>${markup}</${tag}>`;
}

const formatAttributeName = memoize((name: string): string =>
  CAMEL_CASE_ATTRIBUTES.includes(name)
    ? name
    : name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
);

function formatAttributeValue(value: string | number): string {
  return typeof value === 'number' ? String(Math.round(value * 1000) / 1000) : escapeUTF8(value);
}
