import type { QuestionType } from '../services/api/schema';
import { toggleItem } from './toggleItem';

export function isChoiceType(type: QuestionType): boolean {
  return type === 'mcq' || type === 'multi';
}

export function isAnswered(value: string[] = []): boolean {
  return value.some(text => text.trim() !== '');
}

/** "A" for index 0. */
export function getOptionLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

/** Returns the selection after `optionId` is pressed. */
export function toggleOption(
  type: QuestionType,
  selectedIds: string[],
  optionId: string,
): string[] {
  return type === 'mcq' ? [optionId] : toggleItem(selectedIds, optionId);
}
