import type { Attributes, XmlElement } from './parseXml';
import { readLook } from './readLook';
import type { Look } from './readLook';

/** Also ends a chain of styles that inherit from each other. */
const LONGEST_CHAIN = 8;

/** Only what the style itself states, so that it can be spread over an inherited look. */
function statedLook(attributes: Attributes): Look {
  return Object.fromEntries(Object.entries(readLook(attributes)).filter(([, value]) => value !== undefined));
}

/** Each style's look by its name, with what it inherits through `resolver`. */
export function readStyles(elements: readonly XmlElement[]): Map<string | undefined, Look> {
  const styles = new Map<string | undefined, { look: Look; parent?: string }>();
  for (const { attributes } of elements) {
    if (attributes.name)
      styles.set(attributes.name, { look: statedLook(attributes), parent: attributes.resolver });
  }

  function resolve(name: string | undefined, links: number): Look {
    const style = styles.get(name);
    return style && links < LONGEST_CHAIN ? { ...resolve(style.parent, links + 1), ...style.look } : {};
  }

  return new Map([...styles.keys()].map((name) => [name, resolve(name, 0)]));
}
