import { MAX_EARLIER_REVIEW_LENGTH, type ReviewRequest } from '@sotto/shared';
import { z } from 'zod';

import { buildInstructions } from './common-instructions';
import { defineLabelsField, defineTextField } from './output-fields';
import { addWeekday, definePromptOutput, delimitDiaryData, type Prompt } from './prompt';

const MAX_THEME_COUNT = 5;

const SHARED_RULES = `The period runs from "periodStart" to "periodEnd". "days" holds, oldest first, each day that has entries: "text" is what they said, shortened if it was long, and "summary" is your own note on that day, if there is one.
- Never retell the days in order, score the period, or remark on how many days have entries.
- A thread needs at least two days behind it. Something said once is a moment, and you call it that. With little material, write less.
- Quote two to four short phrases, from the days' "text" only, and say when they were said.
- Give what steadied or pleased them the same attention as what was hard, in the proportion that the diary does. Do not turn the period into a story of progress unless it was one.
- Set no tasks or goals.

"themes": two to five labels of one to four words, the strongest first, each one discussed in your text. Stay close to their own words ("Saying yes too fast", "The morning walk") and avoid bare categories ("Work", "Emotions").

For "isCrisis", weigh the last two weeks of the period. An earlier hard time counts unless the days after it show that it has passed. If it has, acknowledge it gently and with no detail.`;

const TASKS: Record<ReviewRequest['kind'], string> = {
  week: `# Your task: review one week
Draw the threads together: show them what is visible across the days and was not visible in any one of them.

"text": three short paragraphs, 130 to 200 words in all. First, the thread that ran through the week, and where it showed. Then what ran against it or beside it: an exception, a shift, something that helped. Last, what is still open, ending with one question to carry into the next week.

${SHARED_RULES}`,

  month: `# Your task: review one month
Step further back than a weekly review does, and say what changed. "earlierReviews" holds your reviews of this month's weeks and of the month before, where they exist. Build on them without repeating them, and trust the days where the two differ.

"text": four short paragraphs, 200 to 300 words in all. First, what the month was mostly about. Second, what changed from its start to its end, shown if you can by an early quote beside a late one, and how it compares with the month before if you have that review; if you do not, make no comparison, and if little changed, say so. Third, what stayed the same, and what that may say about what matters to them, set beside their goals without marking them against those. Last, one deeper question for the month ahead.

${SHARED_RULES}`,
};

const outputSchema = z.object({
  isCrisis: z.boolean(),
  text: defineTextField(MAX_EARLIER_REVIEW_LENGTH),
  themes: defineLabelsField(MAX_THEME_COUNT),
});
const output = definePromptOutput('review', outputSchema);

export function buildReviewPrompt(request: ReviewRequest): Prompt<z.infer<typeof outputSchema>> {
  return {
    instructions: buildInstructions(TASKS[request.kind], request.focus),
    data: delimitDiaryData({ ...request, days: request.days.map(addWeekday) }),
    output,
  };
}
