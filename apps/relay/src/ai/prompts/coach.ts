import { MAX_SUMMARY_LENGTH, type CoachRequest } from '@sotto/shared';
import { z } from 'zod';

import { buildInstructions } from './common-instructions';
import { defineLabelsField, defineTextField } from './output-fields';
import {
  addWeekday,
  definePromptOutput,
  delimitDiaryData,
  getWeekdayName,
  type Prompt,
} from './prompt';

const MAX_REFLECTION_LENGTH = 2500;
const MAX_TOPIC_COUNT = 12;

const TASK = `# Your task: coach one day
They have finished the day "dayKey". "entries" is what they said that day, with clock times. "earlierSessions" holds, oldest first, your summary of each earlier day and the small thing you suggested then. "recurringPhrases" holds phrases that the app found on several days, with those days.

"quotes": choose one to three short phrases from "entries" that carry the day, usually three to twelve words each, copied exactly and without quotation marks around them. Never take one from the summaries or the intro.

"reflection": two short paragraphs, 70 to 130 words in all. A day of one sentence gets two or three sentences: do not inflate it or ask for more.
- Begin with something they said, not with a greeting or a recap. Follow the one thread that seems to matter most, and let the rest go. A good or ordinary day may stay that: do not dig for a problem.
- Use every item of "quotes" here, between quotation marks, and quote nothing else.
- Say that something keeps coming back only if "recurringPhrases" or "earlierSessions" shows it and it bears on this day. Then be concrete about when, and never overstate how often. With no earlier days, imply no history. Never remark on days without entries.
- If the day speaks to the most recent "tryItem", say what they did or found, without grading it. If it does not, leave that suggestion unmentioned.
- Ask at most one open question, at the end, and only after at least two reflections. No question is fine. Keep suggestions out of the reflection.

"tryItem": one small experiment for the next day, in one or two sentences and under 35 words. Tie it to a person, place or moment that they mentioned. It takes a few minutes at most, costs nothing, and is an invitation. It must differ in substance from every earlier "tryItem". No stock advice, such as meditating or sleeping more, unless they raised it.

"noticeItem": one thing to watch for without changing it, in one sentence of under 25 words: a moment, a word they use, a signal in the body. It must not restate "tryItem".

"summary": a note for your later sessions, under 50 words, about this day alone. Record what happened, with names, the feelings they named, and anything left open or coming up. No interpretation, and nothing from other days or the intro, because they may delete those.

"topics": up to eight keywords of one or two words, by which they might search for this day. Favour the general words that the entries imply but do not contain: a day in Lisbon gets "travel", a call with a sister gets "family".

For "isCrisis", weigh "entries". A very hard earlier day counts only if this day suggests that it is not over.
If "isCrisis" is true, "quotes" may be empty, "tryItem" is one easy way to reach another person today, "noticeItem" is who or what helps them feel a little safer, and "summary" records that it was a very hard day, with no detail of means.`;

// The model writes the fields in this order, so the flag and the quotes precede the prose.
const outputSchema = z.object({
  isCrisis: z.boolean(),
  quotes: z.array(z.string()),
  reflection: defineTextField(MAX_REFLECTION_LENGTH),
  tryItem: defineTextField(MAX_SUMMARY_LENGTH),
  noticeItem: defineTextField(MAX_SUMMARY_LENGTH),
  summary: defineTextField(MAX_SUMMARY_LENGTH),
  topics: defineLabelsField(MAX_TOPIC_COUNT),
});
const output = definePromptOutput('session', outputSchema);

export function buildCoachPrompt(request: CoachRequest): Prompt<z.infer<typeof outputSchema>> {
  return {
    instructions: buildInstructions(TASK, request.focus),
    data: delimitDiaryData({
      ...addWeekday(request),
      earlierSessions: request.earlierSessions.map(addWeekday),
      recurringPhrases: request.recurringPhrases.map((phrase) => ({
        ...phrase,
        weekdays: phrase.dayKeys.map(getWeekdayName),
      })),
    }),
    output,
  };
}
