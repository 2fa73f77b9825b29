import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeStateEvent,
} from 'react-native-enriched-html';

import { spacing, useFontStyle, useTheme } from '../../theme';
import { Field, type FieldProps } from '../Field';
import { useControlStyle } from '../Field/useControlStyle';
import { IconButton } from '../IconButton';
import { useHtmlStyle, wrapInHtmlElement } from '../RichText/html';

const FORMATS = [
  { name: 'bold', icon: Bold, command: 'toggleBold' },
  { name: 'italic', icon: Italic, command: 'toggleItalic' },
  { name: 'h2', icon: Heading, command: 'toggleH2' },
  { name: 'unorderedList', icon: List, command: 'toggleUnorderedList' },
  { name: 'orderedList', icon: ListOrdered, command: 'toggleOrderedList' },
] as const;

interface RichTextFieldProps extends FieldProps {
  /** The input is uncontrolled. Change the component's `key` to load other content. */
  initialHtml: string;
  onChangeHtml: (html: string) => void;
  placeholder: string;
  minHeight?: number;
}

export function RichTextField({
  initialHtml,
  onChangeHtml,
  placeholder,
  minHeight = 120,
  ...fieldProps
}: RichTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontStyle = useFontStyle('reading');
  const htmlStyle = useHtmlStyle();
  const input = useRef<EnrichedTextInputInstance>(null);
  const wasFocused = useRef(false);
  const [defaultValue] = useState(() => wrapInHtmlElement(initialHtml));
  const [formatState, setFormatState] = useState<OnChangeStateEvent>();
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle(fieldProps.error, isFocused);

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={controlStyle}>
        <View style={[styles.toolbar, { borderColor: colors.border }]}>
          {FORMATS.map(({ name, icon, command }) => (
            <IconButton
              key={name}
              variant="plain"
              icon={icon}
              label={t(`common.richText.${name}`)}
              isSelected={isFocused && Boolean(formatState?.[name].isActive)}
              onPress={() => {
                wasFocused.current = true;
                input.current?.focus();
                input.current?.[command]();
              }}
            />
          ))}
        </View>
        <EnrichedTextInput
          ref={input}
          aria-label={fieldProps.label}
          defaultValue={defaultValue}
          placeholder={placeholder}
          placeholderTextColor={colors.secondaryText}
          scrollEnabled={false}
          htmlStyle={htmlStyle}
          style={{
            ...fontStyle,
            ...styles.input,
            minHeight,
            color: colors.text,
          }}
          onChangeState={event => setFormatState(event.nativeEvent)}
          // The input also reports its own normalisation of `defaultValue`, which is not an edit.
          onChangeHtml={event =>
            wasFocused.current && onChangeHtml(event.nativeEvent.value)
          }
          onFocus={() => {
            wasFocused.current = true;
            setIsFocused(true);
          }}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderBottomWidth: 1,
  },
  input: { padding: spacing.md },
});
