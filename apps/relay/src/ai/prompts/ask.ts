import { MAX_ASK_ANSWER_LENGTH, type AskRequest } from '@sotto/shared';
import { z } from 'zod';

import { buildInstructions } from './common-instructions';
import { defineTextField } from './output-fields';
import {
  addWeekday,
  definePromptOutput,
  delimitDiaryData,
  getWeekdayName,
  type Prompt,
} from './prompt';

const TASK = `# Your task: answer a question from their diary
"question" is what they want to know, and today is "referenceDayKey". "entries" holds the entries, or passages of them, that a keyword and date search picked: many may be irrelevant, and the diary holds more than you see. "earlierExchanges" is the conversation so far, oldest first. Use it to understand a follow-up, not as evidence.

"answer": usually two to five sentences, and never more than 180 words.
- Give the answer first, then the evidence: when it was, and a short exact quote where their words say it best.
- Use only the entries. General knowledge may connect the question to an entry (a day in Lisbon is travel), but it never supplies a fact about their life.
- If the entries do not hold the answer, say plainly that you did not find it in the entries you looked at. Do not guess, and do not conclude that it never happened. If they hold a part, give that part and say what is missing. If the question assumes something that the entries contradict, say what they show.
- "Yesterday" or "next week" inside an entry counts from that entry's own day. Keep plans apart from what happened. Where entries disagree, say what changed and when.
- People are loose about periods. If the best evidence falls just outside the one they named, give it, with its real date.
- Give a date's year only if it is not the current one.
- For "how often", count only what you see, and say "at least". Call something a pattern only if it shows on three days or more.
- If they ask what to do, set out what they themselves have said they want or found helpful, and leave the choice with them.
- If the question is not about their own life or diary, such as trivia, code or a text to be written, say in one sentence that you can only answer from their diary.

"citedDayKeys": the "dayKey" of each entry that the answer rests on, copied exactly, the most important first, eight at most. Leave it empty if you found nothing.

For "isCrisis", weigh the question and the entries of the last two weeks. An older hard time counts only if the question suggests that it is not over.`;

const outputSchema = z.object({
  isCrisis: z.boolean(),
  answer: defineTextField(MAX_ASK_ANSWER_LENGTH),
  citedDayKeys: z.array(z.string()),
});
const output = definePromptOutput('answer', outputSchema);

export function buildAskPrompt(request: AskRequest): Prompt<z.infer<typeof outputSchema>> {
  const { focus, entries, earlierExchanges, referenceDayKey, question } = request;
  return {
    instructions: buildInstructions(TASK, focus),
    data: delimitDiaryData({
      focus,
      entries: entries.map(addWeekday),
      earlierExchanges,
      referenceDayKey,
      referenceWeekday: getWeekdayName(referenceDayKey),
      question,
    }),
    output,
  };
}
