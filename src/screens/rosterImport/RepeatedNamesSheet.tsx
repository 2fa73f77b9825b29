import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { NameAnswer, RepeatedName } from '../../services/api/schema';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import type { PreviewSheetProps } from './types';

const NAME_ANSWERS: NameAnswer[] = ['sameStudent', 'differentStudents'];

/** Asks whether each repeated name is one student. The answers apply when it closes. */
export function RepeatedNamesSheet({
  preview: { repeatedNames },
  options,
  onChange,
  onClose,
}: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const [nameAnswers, setNameAnswers] = useState(options.nameAnswers ?? {});
  const choices = NAME_ANSWERS.map(value => ({
    value,
    label: t(`rosterImport.names.${value}`),
  }));

  function applyAnswers(): void {
    onChange({ nameAnswers });
    onClose();
  }

  function renderQuestion(
    label: string,
    questions: RepeatedName[],
    hint?: string,
  ): ReactElement {
    return (
      <ChoiceField
        label={label}
        hint={hint}
        options={choices}
        value={NAME_ANSWERS.find(answer =>
          questions.every(({ name }) => nameAnswers[name] === answer),
        )}
        onChange={answer =>
          answer &&
          setNameAnswers({
            ...nameAnswers,
            ...Object.fromEntries(questions.map(({ name }) => [name, answer])),
          })
        }
      />
    );
  }

  function describeOccurrences({
    lineNumbers,
    classCodes,
    existingCount,
  }: RepeatedName): string {
    return joinDetails(
      t('rosterImport.names.lines', {
        count: lineNumbers.length,
        lineNumbers: lineNumbers.join(', '),
      }),
      classCodes.join(', '),
      existingCount > 0 &&
        t('rosterImport.names.existing', { count: existingCount }),
    );
  }

  return (
    <Sheet
      isOpen
      isScrollable={false}
      onClose={applyAnswers}
      title={t('rosterImport.names.title')}
      footer={<Button label={t('common.done')} onPress={applyAnswers} />}
    >
      <FlatList
        data={repeatedNames}
        keyExtractor={question => question.name}
        ListHeaderComponent={
          <View style={styles.stack}>
            <Text color="secondaryText">{t('rosterImport.names.message')}</Text>
            {repeatedNames.length > 1 &&
              renderQuestion(t('rosterImport.names.all'), repeatedNames)}
          </View>
        }
        renderItem={({ item }) => (
          <Card style={styles.question}>
            {renderQuestion(item.name, [item], describeOccurrences(item))}
          </Card>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  question: { marginTop: spacing.md },
});
