import type { QuestionPrompt } from '../../services/api/schema';
import { getOptionLetter, isChoiceType } from '../../utils/questions';

/** Returns one line per item of `value`, with each option id replaced by its letter and text. */
export function formatValue(
  { type, options }: QuestionPrompt,
  value: string[],
): string[] {
  if (!isChoiceType(type)) {
    return value;
  }
  return options.flatMap(({ id, text }, index) =>
    value.includes(id) ? [`${getOptionLetter(index)}. ${text}`] : [],
  );
}
