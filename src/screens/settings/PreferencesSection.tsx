import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { Section } from '../../components/Section';
import { useChangeLanguage } from '../../hooks/queries/useAccount';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { APPEARANCES, usePreferencesStore } from '../../store/preferencesStore';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const changeLanguage = useChangeLanguage();

  return (
    <Section title={t('settings.preferences')}>
      <Card>
        <ChoiceField
          label={t('settings.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={preferences.language}
          onChange={changeLanguage}
        />
        <ChoiceField
          label={t('settings.appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={preferences.appearance}
          onChange={appearance => usePreferencesStore.setState({ appearance })}
        />
      </Card>
    </Section>
  );
}
