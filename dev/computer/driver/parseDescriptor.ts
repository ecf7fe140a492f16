/** A usage with its page in the upper sixteen bits, as HID writes an extended usage. */
export type Usage = number;

/** A run of equal-sized values in a report. Offsets and sizes are in bits, after the report's id. */
export type Field = {
  direction: 'input' | 'output';
  reportId: number;
  offset: number;
  size: number;
  count: number;
  /** An array holds the indices of the usages that are active. Otherwise each value belongs to one usage. */
  isArray: boolean;
  isRelative: boolean;
  minimum: number;
  maximum: number;
  /** Empty for padding. */
  usages: Usage[];
};

type Item = { tag: number; length: number; unsigned: number; signed: number };

/** An item's first byte without its two length bits. */
const TAG = {
  input: 0x80,
  output: 0x90,
  collection: 0xa0,
  endCollection: 0xc0,
  usagePage: 0x04,
  logicalMinimum: 0x14,
  logicalMaximum: 0x24,
  reportSize: 0x74,
  reportId: 0x84,
  reportCount: 0x94,
  usage: 0x08,
  usageMinimum: 0x18,
  usageMaximum: 0x28,
} as const;

const FLAG = { constant: 0b001, variable: 0b010, relative: 0b100 } as const;

export function usageOf(page: number, id: number): Usage {
  return page * 0x1_0000 + id;
}

/** Little-endian, from any bit. */
export function readBits(bytes: Uint8Array, offset: number, size: number, signed: boolean): number {
  let value = 0;
  for (let bit = offset + size - 1; bit >= offset; bit -= 1) value = 2 * value + (((bytes[bit >> 3] ?? 0) >> (bit & 7)) & 1);
  return signed && value >= 2 ** (size - 1) ? value - 2 ** size : value;
}

function* itemsOf(descriptor: Uint8Array): Generator<Item> {
  for (let at = 0; at < descriptor.length;) {
    const prefix = descriptor[at] ?? 0;
    const length = (prefix & 3) === 3 ? 4 : prefix & 3;
    const data = descriptor.subarray(at + 1, at + 1 + length);
    if (data.length < length) throw new Error(`The descriptor ends inside the item at byte ${at}`);
    const bits = 8 * length;
    yield { tag: prefix & ~3, length, unsigned: readBits(data, 0, bits, false), signed: readBits(data, 0, bits, true) };
    at += 1 + length;
  }
}

/** Throws on a malformed descriptor, and on an item that it doesn't know, rather than misread the reports. */
export function parseDescriptor(descriptor: Uint8Array): Field[] {
  const fields: Field[] = [];
  const shape = { reportId: 0, size: 0, count: 0, minimum: 0, maximum: 0 };
  let [page, firstUsage, depth] = [0, 0, 0];
  let usages: Usage[] = [];

  function addField(direction: Field['direction'], flags: number): void {
    const last = fields.findLast((field) => field.direction === direction && field.reportId === shape.reportId);
    fields.push({
      ...shape,
      direction,
      offset: last ? last.offset + last.size * last.count : 0,
      isArray: !(flags & FLAG.variable),
      isRelative: Boolean(flags & FLAG.relative),
      usages: flags & FLAG.constant ? [] : usages,
    });
  }

  for (const { tag, length, unsigned, signed } of itemsOf(descriptor)) {
    const usage = length === 4 ? unsigned : usageOf(page, unsigned);
    if (tag === TAG.usagePage) page = unsigned;
    else if (tag === TAG.logicalMinimum) shape.minimum = signed;
    else if (tag === TAG.logicalMaximum) shape.maximum = signed;
    else if (tag === TAG.reportSize) shape.size = unsigned;
    else if (tag === TAG.reportCount) shape.count = unsigned;
    else if (tag === TAG.reportId) shape.reportId = unsigned;
    else if (tag === TAG.usage) usages.push(usage);
    else if (tag === TAG.usageMinimum) firstUsage = usage;
    else if (tag === TAG.usageMaximum) for (let each = firstUsage; each <= usage; each += 1) usages.push(each);
    else {
      if (tag === TAG.input) addField('input', unsigned);
      else if (tag === TAG.output) addField('output', unsigned);
      else if (tag === TAG.collection) depth += 1;
      else if (tag === TAG.endCollection) depth -= 1;
      else throw new Error(`The descriptor has an unknown item, 0x${tag.toString(16)}`);
      // Usages last only until the next main item.
      usages = [];
    }
  }
  if (depth !== 0) throw new Error("The descriptor's collections don't balance");
  return fields;
}
