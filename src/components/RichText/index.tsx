import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { EnrichedText } from 'react-native-enriched-html';

import { showErrorToast } from '../../store/toastStore';
import { spacing, useFontStyle, useTheme } from '../../theme';
import { splitIntoSections, useHtmlStyle, wrapInHtmlElement } from './html';

interface RichTextProps {
  html: string;
}

export function RichText({ html }: RichTextProps): ReactElement {
  const { colors } = useTheme();
  const fontStyle = useFontStyle('reading');
  const htmlStyle = useHtmlStyle();
  return (
    <View style={styles.sections}>
      {splitIntoSections(html).map((section, index) => (
        <EnrichedText
          key={index}
          selectable
          style={{ ...fontStyle, color: colors.text }}
          htmlStyle={htmlStyle}
          onLinkPress={({ url }) => Linking.openURL(url).catch(showErrorToast)}
        >
          {wrapInHtmlElement(section)}
        </EnrichedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // `htmlStyle` cannot give a heading a margin.
  sections: { gap: spacing.xl },
});
