import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { UploadProgress } from '../../components/MediaField/UploadProgress';
import { SortableList } from '../../components/SortableList';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { spacing } from '../../theme';
import {
  copyQuestion,
  MAX_QUESTION_COUNT,
  type QuestionDraft,
} from './assessmentDraft';
import { describeQuestion } from './describeAssessment';
import { findFirstQuestionError } from './questionErrors';
import type { AssessmentEditorState } from './useAssessmentEditor';

interface QuestionListProps {
  editor: AssessmentEditorState;
  onOpen: (questionId: string) => void;
}

export function QuestionList({
  editor,
  onOpen,
}: QuestionListProps): ReactElement {
  const { t } = useTranslation();
  const [idToDelete, setIdToDelete] = useState<string>();
  const { questions } = editor.draft;

  function renderRow(
    question: QuestionDraft,
    index: number,
    action?: ReactNode,
  ): ReactElement {
    const error = findFirstQuestionError(question);
    const upload = editor.uploads[question.id];
    return (
      <ListRow
        key={question.id}
        leading={
          <Tile
            label={String(index + 1)}
            tone={error ? 'red' : 'indigo'}
            size={spacing.xxl}
          />
        }
        title={
          question.prompt.trim() ||
          t('assessments.questionNumber', { number: index + 1 })
        }
        subtitle={describeQuestion(question)}
        action={action}
        onPress={() => onOpen(question.id)}
      >
        {error ? (
          <Text variant="caption" tone="red">
            {error}
          </Text>
        ) : null}
        {upload && <UploadProgress upload={upload} />}
      </ListRow>
    );
  }

  function renderSortableRow(
    question: QuestionDraft,
    index: number,
    moveActions: MenuAction[],
  ): ReactElement {
    const menu = (
      <ActionMenu
        title={t('assessments.questionNumber', { number: index + 1 })}
        actions={[
          questions.length < MAX_QUESTION_COUNT && {
            label: t('assessmentBuilder.duplicate'),
            icon: Copy,
            onPress: () =>
              editor.insertQuestion(index + 1, copyQuestion(question)),
          },
          ...moveActions,
          {
            label: t('common.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setIdToDelete(question.id),
          },
        ]}
      />
    );
    return renderRow(question, index, menu);
  }

  if (editor.isLocked) {
    return (
      <ListCard>
        {questions.map((question, index) => renderRow(question, index))}
      </ListCard>
    );
  }
  return (
    <>
      <SortableList
        items={questions}
        renderRow={renderSortableRow}
        onMove={editor.moveQuestion}
      />
      {idToDelete !== undefined && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('assessmentBuilder.deleteTitle')}
          message={t('assessmentBuilder.deleteMessage')}
          confirmLabel={t('common.delete')}
          onClose={() => setIdToDelete(undefined)}
          onConfirm={() => {
            editor.removeQuestion(idToDelete);
            setIdToDelete(undefined);
          }}
        />
      )}
    </>
  );
}
