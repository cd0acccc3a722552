import { z } from 'zod';
import { isAboutPerson } from './column.ts';
import type { Command } from './command.ts';
import { columnOfField } from './record-type.ts';

/** The top-level fields of a command's data that may describe a person. */
export interface PersonalFields {
  /** Those that stand for a personal column. The audit log keeps them apart, and a refused change keeps none. */
  declared: readonly string[];
  /**
   * The declared fields, and all free text that no column declares harmless. An erasure removes these from
   * the log.
   */
  telling: readonly string[];
}

type Described = z.core.JSONSchema.JSONSchema;

/** Text that anything can be typed into, unlike an id, a day, an amount or a choice. */
function isFreeText(field: Described): boolean {
  if (field.privacy === 'open') return false;
  if (field.anyOf) return field.anyOf.some(isFreeText);
  if (typeof field.additionalProperties === 'object') return isFreeText(field.additionalProperties);
  return (
    [field.type].flat().includes('string') && !(field.format ?? field.pattern ?? field.enum ?? field.const)
  );
}

const known = new WeakMap<Command, PersonalFields>();

export function personalFields(command: Command): PersonalFields {
  let found = known.get(command);
  if (!found) {
    const { properties = {} } = z.toJSONSchema(command.schema, { io: 'input', unrepresentable: 'any' });
    const fields = Object.entries(properties as Record<string, Described>).map(([name, described]) => {
      const stored = columnOfField(command.writes ?? [], name);
      const isDeclared = stored ? isAboutPerson(stored) : described.privacy === 'personal';
      return { name, isDeclared, isTelling: isDeclared || (!stored && isFreeText(described)) };
    });
    found = {
      declared: fields.filter(({ isDeclared }) => isDeclared).map(({ name }) => name),
      telling: fields.filter(({ isTelling }) => isTelling).map(({ name }) => name),
    };
    known.set(command, found);
  }
  return found;
}

/** Gives a privacy class to a field of a command that stands for no single column. */
export const classed = <Schema extends z.ZodType>(schema: Schema, privacy: 'open' | 'personal'): Schema =>
  schema.meta({ ...schema.meta(), privacy });
