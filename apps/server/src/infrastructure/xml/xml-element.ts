/** Publishers differ in prefixes and namespaces, so elements are matched by their local names. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** Returns the first descendant that has one of `names`, in document order. */
export function findElement(
  parent: XmlElement | undefined,
  ...names: string[]
): XmlElement | undefined {
  return collectElements(parent, names, [], 1)[0];
}

/** Returns the outermost descendants that have one of `names`, in document order. */
export function listElements(parent: XmlElement | undefined, ...names: string[]): XmlElement[] {
  return collectElements(parent, names, [], Infinity);
}

/** An empty element counts as absent. */
export function findText(parent: XmlElement | undefined, ...names: string[]): string | undefined {
  return findElement(parent, ...names)?.text || undefined;
}

export function listTexts(parent: XmlElement | undefined, ...names: string[]): string[] {
  return listElements(parent, ...names).flatMap(({ text }) => text || []);
}

function collectElements(
  parent: XmlElement | undefined,
  names: string[],
  matches: XmlElement[],
  maxCount: number,
): XmlElement[] {
  for (const child of parent?.children ?? []) {
    if (names.includes(child.name)) matches.push(child);
    else if (child.children.length > 0) collectElements(child, names, matches, maxCount);
    if (matches.length >= maxCount) break;
  }
  return matches;
}
