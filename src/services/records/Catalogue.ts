import {z} from 'zod';
import {entrySchema, type Entry} from '../../model/records/entry';
import type {Documents, Format} from '../storage';

const PREFIX = 'catalogue/';

/** Forty sessions with every word of al-Baqarah wrong still fit one stored value. */
export const SHEET_ENTRIES = 40;

const FORMAT: Format<Entry[]> = {version: 1, schema: z.array(entrySchema)};

/**
 * The finished sessions' entries, stored in numbered sheets. It is only ever
 * derived from the sessions, so whatever it loses can be made again.
 */
export class Catalogue {
  private readonly documents: Documents;
  private readonly sheets = new Map<number, Map<string, Entry>>();
  private readonly sheetOf = new Map<string, number>();
  private last = 0;

  constructor(documents: Documents) {
    this.documents = documents;
  }

  /** Reads the sheets among the keys, newest first. */
  async load(keys: string[], onFirstSheet: () => void): Promise<void> {
    const numbers = keys
      .filter(key => key.startsWith(PREFIX))
      .map(key => Number(key.slice(PREFIX.length)))
      .filter(Number.isInteger)
      .sort((a, b) => b - a);
    this.last = numbers[0] ?? 0;
    for (const number of numbers) {
      const before = this.sheetOf.size;
      await this.loadSheet(number);
      if (before < SHEET_ENTRIES && this.sheetOf.size >= SHEET_ENTRIES) {
        onFirstSheet();
      }
    }
  }

  entries(): Entry[] {
    return [...this.sheets.values()].flatMap(sheet =>
      [...sheet.values()].reverse(),
    );
  }

  get(id: string): Entry | undefined {
    return this.sheets.get(this.sheetOf.get(id) ?? -1)?.get(id);
  }

  put(entry: Entry): Promise<boolean> {
    const number = this.sheetOf.get(entry.id) ?? this.sheetWithRoom();
    this.place(entry, number);
    return this.save(number);
  }

  async remove(id: string): Promise<void> {
    const number = this.sheetOf.get(id);
    if (number !== undefined) {
      this.sheetOf.delete(id);
      this.sheet(number).delete(id);
      await this.save(number);
    }
  }

  private async loadSheet(number: number): Promise<void> {
    const stored = await this.documents.at(PREFIX + number, FORMAT).read();
    const entries = stored?.filter(entry => !this.sheetOf.has(entry.id)) ?? [];
    entries.forEach(entry => this.place(entry, number));
    if (entries.length !== stored?.length) {
      await this.save(number);
    }
  }

  private sheet(number: number): Map<string, Entry> {
    const sheet = this.sheets.get(number) ?? new Map();
    this.sheets.set(number, sheet);
    return sheet;
  }

  private sheetWithRoom(): number {
    return this.sheet(this.last).size < SHEET_ENTRIES ? this.last : ++this.last;
  }

  private place(entry: Entry, number: number): void {
    this.sheet(number).set(entry.id, entry);
    this.sheetOf.set(entry.id, number);
  }

  private save(number: number): Promise<boolean> {
    const entries = [...this.sheet(number).values()];
    const document = this.documents.at(PREFIX + number, FORMAT);
    return entries.length > 0 ? document.write(entries) : document.remove();
  }
}
