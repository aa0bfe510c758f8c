import type { DayKey } from '@sotto/shared';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ResponseFormatJSONSchema } from 'openai/resources/shared';
import type { z } from 'zod';

interface PromptOutput<Output> {
  responseFormat: ResponseFormatJSONSchema;
  /** Validates the model's JSON and applies the relay's length limits. */
  schema: z.ZodType<Output>;
}

export interface Prompt<Output> {
  /** Built from constants and enum values only. Everything that a user wrote is in `data`. */
  instructions: string;
  data: string;
  output: PromptOutput<Output>;
}

const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

/** `schema` must suit strict mode: an object whose properties are all required. */
export function definePromptOutput<Output>(
  name: string,
  schema: z.ZodType<Output>,
): PromptOutput<Output> {
  return { responseFormat: zodResponseFormat(schema, name), schema };
}

/** JSON keeps text inside its string, and with `<` escaped no text can spell a delimiter. */
export function delimitDiaryData(data: object): string {
  return `<diary_data>\n${JSON.stringify(data).replaceAll('<', '\\u003c')}\n</diary_data>`;
}

/** Models often get the weekday of a date wrong, so each day is sent with its own. */
export function getWeekdayName(dayKey: DayKey): string {
  return WEEKDAY_FORMAT.format(Date.parse(dayKey));
}

export function addWeekday<Day extends { dayKey: DayKey }>(day: Day): Day & { weekday: string } {
  return { ...day, weekday: getWeekdayName(day.dayKey) };
}
