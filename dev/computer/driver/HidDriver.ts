import { parseDescriptor, readBits, usageOf, type Field, type Usage } from './parseDescriptor';

const AXIS = { x: usageOf(0x01, 0x30), y: usageOf(0x01, 0x31), wheel: usageOf(0x01, 0x38) } as const;
const CAPS_LOCK_LED = usageOf(0x08, 0x02);

/** What one report changed. A positive wheel turns away from the user, which scrolls up. */
export type Input = { dx: number; dy: number; wheel: number; pressed: Usage[]; released: Usage[] };

function lengthOf(fields: Field[]): number {
  return Math.ceil(Math.max(0, ...fields.map(({ offset, size, count }) => offset + size * count)) / 8);
}

/** Reads reports by the device's descriptor alone, as an operating system does. */
export class HidDriver {
  private readonly fields: Field[];
  private readonly heldByReport = new Map<number, Usage[]>();

  constructor(descriptor: Uint8Array) {
    this.fields = parseDescriptor(descriptor);
  }

  /** The buttons and keys that are down. */
  get held(): Usage[] {
    return [...this.heldByReport.values()].flat();
  }

  /** Null for a report that the descriptor doesn't describe. */
  decode(reportId: number, bytes: Uint8Array): Input | null {
    const fields = this.fieldsOf('input', reportId);
    if (fields.length === 0 || bytes.length !== lengthOf(fields)) return null;

    const moved = new Map<Usage, number>();
    const held: Usage[] = [];
    for (const { offset, size, count, isArray, isRelative, minimum, maximum, usages } of fields) {
      for (let slot = 0; slot < count; slot += 1) {
        const value = readBits(bytes, offset + slot * size, size, minimum < 0);
        const usage = usages[isArray ? value - minimum : slot];
        // Usage 0 of every page means "nothing".
        if (usage === undefined || (usage & 0xffff) === 0 || value < minimum || value > maximum) continue;
        if (isRelative) moved.set(usage, value);
        else if (isArray || value !== 0) held.push(usage);
      }
    }

    const before = this.heldByReport.get(reportId) ?? [];
    this.heldByReport.set(reportId, held);
    return {
      dx: moved.get(AXIS.x) ?? 0,
      dy: moved.get(AXIS.y) ?? 0,
      wheel: moved.get(AXIS.wheel) ?? 0,
      pressed: held.filter((usage) => !before.includes(usage)),
      released: before.filter((usage) => !held.includes(usage)),
    };
  }

  /** The output report that sets the Caps Lock light, or null if the device has none. */
  encodeLeds(capsLock: boolean): Uint8Array | null {
    const field = this.fields.find(({ direction, usages }) => direction === 'output' && usages.includes(CAPS_LOCK_LED));
    if (!field) return null;
    const bytes = new Uint8Array(lengthOf(this.fieldsOf('output', field.reportId)));
    const bit = field.offset + field.size * field.usages.indexOf(CAPS_LOCK_LED);
    bytes[bit >> 3] = Number(capsLock) << (bit & 7);
    return bytes;
  }

  private fieldsOf(direction: Field['direction'], reportId: number): Field[] {
    return this.fields.filter((field) => field.direction === direction && field.reportId === reportId);
  }
}
