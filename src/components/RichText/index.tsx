import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { EnrichedText } from 'react-native-enriched-html';

import { showErrorToast } from '../../store/toastStore';
import { useFontStyle, useTheme } from '../../theme';
import { useHtmlStyle, wrapInHtmlElement } from './html';

interface RichTextProps {
  html: string;
}

export function RichText({ html }: RichTextProps): ReactElement {
  const { colors } = useTheme();
  const fontStyle = useFontStyle('reading');
  const htmlStyle = useHtmlStyle();
  return (
    <EnrichedText
      selectable
      style={{ ...fontStyle, color: colors.text }}
      htmlStyle={htmlStyle}
      onLinkPress={({ url }) => Linking.openURL(url).catch(showErrorToast)}
    >
      {wrapInHtmlElement(html)}
    </EnrichedText>
  );
}
