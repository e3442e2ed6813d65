import { descendantsOf } from './parseXml';
import type { XmlElement } from './parseXml';

const LINE_BREAK_FIELD = 'eol';

/** In the data's element names a digit is spelt as `X` and a letter: 0 is `Xa`, 1 is `Xb`. */
function spellDigits(name: string): string {
  return name.replace(/\d/g, (digit) => `X${'abcdefghij'[Number(digit)]}`);
}

function groupOf({ attributes }: XmlElement): string | undefined {
  return attributes.fieldGroupName || attributes.GroupName;
}

function indexByName(parent: XmlElement): Map<string, XmlElement[]> {
  const index = new Map<string, XmlElement[]>();
  for (const element of [parent, ...descendantsOf(parent)]) {
    const name = spellDigits(element.name);
    const namesakes = index.get(name) ?? [];
    namesakes.push(element);
    index.set(name, namesakes);
  }
  return index;
}

/** The `data` of a form whose pool holds only its fields' names. A record is one of a group's repeated elements. */
export class DataSection {
  private readonly root: XmlElement;
  private readonly indexes = new Map<XmlElement, Map<string, XmlElement[]>>();

  constructor(root: XmlElement) {
    this.root = root;
  }

  /** The records for which a row or a paragraph is shown, once each. */
  recordsFor(element: XmlElement, record = this.root): XmlElement[] {
    const group = [element, ...descendantsOf(element)].map(groupOf).find(Boolean);
    const records = group ? this.find(group, record) : [];
    return records.length > 1 ? records : [record];
  }

  /** A field's value, any other run's own text, or nothing for a run whose group is not in the data. */
  textOf(run: XmlElement, poolText: string, paragraph: XmlElement, record = this.root): string {
    const group = groupOf(run) || groupOf(paragraph);
    const holder = group ? this.nearest(group, record) : record;
    const { fieldName } = run.attributes;
    if (!holder) return '';
    if (!fieldName) return poolText;
    if (fieldName === LINE_BREAK_FIELD) return '\n';

    // A group's field is never looked for outside it, where it would be another party's value.
    const value = group ? this.find(fieldName, holder)[0] : this.nearest(fieldName, holder);
    return value?.text ?? (poolText.trim() === fieldName ? '' : poolText);
  }

  private nearest(name: string, record: XmlElement): XmlElement | undefined {
    return this.find(name, record)[0] ?? this.find(name, this.root)[0];
  }

  private find(name: string, within: XmlElement): XmlElement[] {
    const index = this.indexes.get(within) ?? indexByName(within);
    this.indexes.set(within, index);
    return index.get(spellDigits(name)) ?? [];
  }
}
