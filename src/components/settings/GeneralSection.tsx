import { router } from 'expo-router';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Tags from 'lucide-react-native/icons/tags';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { updatePreferences } from '../../db/preferences';
import { LANGUAGES } from '../../domain/languages';
import { useLedgerMutation } from '../../hooks/useLedger';
import { useSheets } from '../../hooks/useSheets';
import { LANGUAGE_NAMES, type LanguagePreference } from '../../i18n/locale';
import { type ThemePreference, updateSettings, useSettings } from '../../stores/settings';
import { AccountSheet } from '../pickers/AccountSheet';
import { CurrencySheet } from '../pickers/CurrencySheet';
import { FieldRow } from '../ui/FieldRow';
import { type Option, OptionSheet } from '../ui/OptionSheet';
import { Section } from '../ui/Section';

type SheetName = 'currency' | 'theme' | 'language' | 'account';

export function GeneralSection(): ReactNode {
  const { t, language: activeLanguage, formatNumber } = useI18n();
  const { baseCurrency, defaultAccountId, accountById, categories } = useReferenceData();
  const theme = useSettings((settings) => settings.theme);
  const language = useSettings((settings) => settings.language);
  const preferencesUpdate = useLedgerMutation(updatePreferences);
  const { openSheet, getSheetProps } = useSheets<SheetName>();

  const defaultAccount = accountById.get(defaultAccountId ?? '');
  const themeOptions: Option<ThemePreference>[] = [
    { value: 'system', label: t('settings.themes.system'), icon: SunMoon, color: 'violet' },
    { value: 'light', label: t('settings.themes.light'), icon: Sun, color: 'orange' },
    { value: 'dark', label: t('settings.themes.dark'), icon: Moon, color: 'primary' },
  ];
  const languageOptions: Option<LanguagePreference>[] = [
    { value: 'system', label: t('settings.systemLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  return (
    <Section title={t('settings.sections.general')}>
      <FieldRow
        icon={CircleDollarSign}
        color="income"
        title={t('settings.baseCurrency')}
        value={baseCurrency}
        onPress={() => openSheet('currency')}
      />
      <FieldRow
        icon={SunMoon}
        color="violet"
        title={t('settings.theme')}
        value={t(`settings.themes.${theme}`)}
        onPress={() => openSheet('theme')}
      />
      <FieldRow
        icon={Languages}
        color="blue"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[activeLanguage]}
        onPress={() => openSheet('language')}
      />
      <FieldRow
        icon={Wallet}
        title={t('settings.defaultAccount')}
        value={defaultAccount?.name ?? t('settings.noAccount')}
        onPress={() => (defaultAccount ? openSheet('account') : router.navigate('/account-editor'))}
      />
      <FieldRow
        icon={Tags}
        color="orange"
        title={t('categories.title')}
        value={formatNumber(categories.filter(({ status }) => status === 'active').length)}
        onPress={() => router.navigate('/categories')}
      />
      <FieldRow
        icon={Repeat}
        color="lime"
        title={t('recurring.title')}
        onPress={() => router.navigate('/recurring')}
      />

      <CurrencySheet
        {...getSheetProps('currency')}
        title={t('settings.baseCurrency')}
        currency={baseCurrency}
        onSelect={(currency) => preferencesUpdate.mutate({ baseCurrency: currency })}
      />
      <OptionSheet
        {...getSheetProps('theme')}
        title={t('settings.theme')}
        options={themeOptions}
        value={theme}
        onSelect={(value) => updateSettings({ theme: value })}
      />
      <OptionSheet
        {...getSheetProps('language')}
        title={t('settings.language')}
        options={languageOptions}
        value={language}
        onSelect={(value) => updateSettings({ language: value })}
      />
      <AccountSheet
        {...getSheetProps('account')}
        title={t('settings.defaultAccount')}
        accountId={defaultAccountId}
        onSelect={(id) => preferencesUpdate.mutate({ defaultAccountId: id })}
      />
    </Section>
  );
}
