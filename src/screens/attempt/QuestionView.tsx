import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerField } from '../../components/AnswerField';
import { QuestionImageView } from '../../components/QuestionImageView';
import { SaveStatus } from '../../components/SaveStatus';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAttemptSyncStatus } from '../../hooks/queries/useAttempts';
import type { QuestionPrompt } from '../../services/api/schema';
import { sizes, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/format';
import {
  getOptionLetter,
  isAnswered,
  toggleOption,
} from '../../utils/questions';
import { OptionButton } from './OptionButton';
import type { AttemptEditor } from './useAttemptEditor';

interface QuestionViewProps {
  editor: AttemptEditor;
  question: QuestionPrompt;
}

function AnswerInput({ editor, question }: QuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const { type } = question;
  const value = editor.attempt.answers[question.id] ?? [];
  if (type === 'mcq' || type === 'multi') {
    return (
      <View role={type === 'mcq' ? 'radiogroup' : 'group'} style={styles.stack}>
        {question.options.map((option, index) => (
          <OptionButton
            key={option.id}
            role={type === 'mcq' ? 'radio' : 'checkbox'}
            letter={getOptionLetter(index)}
            text={option.text}
            isSelected={value.includes(option.id)}
            onPress={() =>
              editor.changeAnswer(
                question,
                toggleOption(type, value, option.id),
              )
            }
          />
        ))}
      </View>
    );
  }
  return (
    <AnswerField
      type={type}
      label={t('assessments.yourAnswer')}
      value={value[0] ?? ''}
      onChangeText={text => editor.changeAnswer(question, [text])}
    />
  );
}

export function QuestionView({
  editor,
  question,
}: QuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const syncStatus = useAttemptSyncStatus(editor.attempt.id);
  const isFlagged = editor.attempt.flaggedQuestionIds.includes(question.id);
  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <Text
          variant="caption"
          color="secondaryText"
          style={styles.instruction}
        >
          {joinDetails(
            t(`assessments.instructions.${question.type}`),
            t('assessments.points', { count: question.points }),
          )}
        </Text>
        <Touchable
          role="switch"
          aria-checked={isFlagged}
          onPress={() => editor.toggleFlag(question.id)}
          style={styles.flag}
        >
          <Flag
            size={spacing.lg}
            color={colors.text}
            fill={isFlagged ? colors.accent : 'none'}
          />
          <Text variant="smallLabel">
            {t(
              isFlagged
                ? 'assessments.taking.flagged'
                : 'assessments.taking.flag',
            )}
          </Text>
        </Touchable>
      </View>
      <Text role="heading" variant="prompt">
        {question.prompt}
      </Text>
      {question.image && <QuestionImageView url={question.image.url} />}
      <AnswerInput editor={editor} question={question} />
      {isAnswered(editor.attempt.answers[question.id]) && (
        <SaveStatus status={syncStatus} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
  },
  instruction: { flex: 1 },
  flag: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
});
