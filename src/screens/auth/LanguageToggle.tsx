import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { usePreferencesStore } from '../../store/preferencesStore';

/** Offers the other language before sign-in, when Settings is out of reach. */
export function LanguageToggle(): ReactElement {
  const language = usePreferencesStore(state =>
    state.language === 'en' ? 'hi' : 'en',
  );
  return (
    <Button
      variant="plain"
      icon={Languages}
      label={LANGUAGE_NAMES[language]}
      onPress={() => usePreferencesStore.setState({ language })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: 'auto', paddingHorizontal: 0 },
});
