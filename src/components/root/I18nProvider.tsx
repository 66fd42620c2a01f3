import { type ReactNode, useMemo, useState } from 'react';

import { I18nContext } from '../../contexts/i18n';
import { useServices } from '../../contexts/services';
import { useForeground } from '../../hooks/useForeground';
import { createFormats } from '../../i18n/formats';
import { resolveLocale } from '../../i18n/locale';
import { createTranslate } from '../../i18n/translate';
import { useSettings } from '../../stores/settings';

export function I18nProvider({ children }: { children: ReactNode }): ReactNode {
  const { getDeviceLocales } = useServices();
  const [deviceLocales, setDeviceLocales] = useState(getDeviceLocales);
  // Android changes the system language without restarting the app.
  useForeground(() => setDeviceLocales(getDeviceLocales()));
  const preference = useSettings((settings) => settings.language);
  const areAmountsHidden = useSettings((settings) => settings.areAmountsHidden);
  const { language, locale } = resolveLocale(preference, deviceLocales);

  const i18n = useMemo(
    () => ({
      language,
      locale,
      t: createTranslate(language, locale),
      ...createFormats({ language, locale }, areAmountsHidden),
    }),
    [language, locale, areAmountsHidden],
  );
  return <I18nContext value={i18n}>{children}</I18nContext>;
}
