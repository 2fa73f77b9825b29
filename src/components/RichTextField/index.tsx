import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeStateEvent,
  type OnLinkDetected,
} from 'react-native-enriched-html';

import { spacing, useFontStyle, useTheme } from '../../theme';
import { Field, type FieldProps } from '../Field';
import { useControlStyle } from '../Field/useControlStyle';
import { useHtmlStyle, wrapInHtmlElement } from '../RichText/html';
import { FormatToolbar } from './FormatToolbar';
import { LinkSheet } from './LinkSheet';
import { useMaxInputHeight } from './useMaxInputHeight';

const MARKUP_PATTERN = /<[^>]*>|&nbsp;/g;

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
  const { colors } = useTheme();
  const fontStyle = useFontStyle('reading');
  const htmlStyle = useHtmlStyle();
  const input = useRef<EnrichedTextInputInstance>(null);
  const wasFocused = useRef(false);
  const selection = useRef({ start: 0, end: 0, text: '' });
  const detectedLink = useRef<OnLinkDetected>(null);
  const [editedLink, setEditedLink] = useState<OnLinkDetected>();
  const [defaultValue] = useState(() => wrapInHtmlElement(initialHtml));
  const [formatState, setFormatState] = useState<OnChangeStateEvent>();
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle(fieldProps.error, isFocused);
  const maxHeight = useMaxInputHeight();
  const [inputHeight, setInputHeight] = useState(0);
  // On Android a scrollable input captures every drag, even if its text fits.
  const isScrollable = Math.ceil(inputHeight) >= maxHeight;

  function reportHtml(html: string): void {
    // The input also reports its own normalisation of `defaultValue`, which is not an edit.
    if (wasFocused.current) {
      onChangeHtml(html.replace(MARKUP_PATTERN, '').trim() === '' ? '' : html);
    }
  }

  function openLinkSheet(): void {
    wasFocused.current = true;
    const link = detectedLink.current;
    const { start, end } = selection.current;
    const isInsideLink = link?.url && link.start <= start && end <= link.end;
    setEditedLink(isInsideLink ? link : { ...selection.current, url: '' });
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={controlStyle}>
        <FormatToolbar
          formatState={isFocused ? formatState : undefined}
          onCommand={command => {
            wasFocused.current = true;
            input.current?.focus();
            input.current?.[command]();
          }}
          onEditLink={openLinkSheet}
        />
        <View
          onLayout={event => setInputHeight(event.nativeEvent.layout.height)}
        >
          <EnrichedTextInput
            ref={input}
            accessibilityLabel={fieldProps.label}
            defaultValue={defaultValue}
            placeholder={placeholder}
            placeholderTextColor={colors.secondaryText}
            scrollEnabled={isScrollable}
            htmlStyle={htmlStyle}
            style={{
              ...fontStyle,
              ...styles.input,
              minHeight: Math.min(minHeight, maxHeight),
              maxHeight,
              color: colors.text,
            }}
            onChangeState={event => setFormatState(event.nativeEvent)}
            onChangeHtml={event => reportHtml(event.nativeEvent.value)}
            onChangeSelection={({ nativeEvent: { start, end, text } }) => {
              selection.current = { start, end, text };
            }}
            onLinkDetected={link => {
              detectedLink.current = link;
            }}
            onFocus={() => {
              wasFocused.current = true;
              setIsFocused(true);
            }}
            onBlur={() => setIsFocused(false)}
          />
        </View>
      </View>
      {editedLink && (
        <LinkSheet
          link={editedLink}
          onSave={({ text, url }) =>
            input.current?.setLink(editedLink.start, editedLink.end, text, url)
          }
          onRemove={() =>
            input.current?.removeLink(editedLink.start, editedLink.end)
          }
          onClose={() => setEditedLink(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { padding: spacing.md },
});
