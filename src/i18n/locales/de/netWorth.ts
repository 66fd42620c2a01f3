import type { Messages } from '../../messages';

export const netWorth: Messages['netWorth'] = {
  overline: 'In {{currency}}',
  total: 'Nettovermögen',
  incompleteTotal: 'Nettovermögen (unvollständig)',
  assets: 'Vermögen',
  liabilities: 'Schulden',
  hideAmounts: 'Beträge ausblenden',
  showAmounts: 'Beträge einblenden',
  empty: {
    title: 'Füge ein Konto hinzu, um dein Nettovermögen zu sehen.',
    message: 'Was du besitzt, abzüglich deiner Schulden, aktuell mit jedem Eintrag.',
  },
  ranges: {
    threeMonths: '3M',
    oneYear: '1J',
    fiveYears: '5J',
    all: 'Alle',
  },
  chart: {
    range: 'Zeitraum',
    change: '{{amount}} seit {{date}}',
    startsToday: 'Dein Verlauf beginnt heute',
    description:
      'Diagramm: von {{startAmount}} am {{startDate}} auf {{endAmount}} heute. Tiefstand {{minAmount}}, Höchststand {{maxAmount}}.',
  },
  change: {
    title: 'Was sich geändert hat',
    since: 'Seit {{date}}',
    saved: {
      title: 'Gespart',
      subtitle: 'Einnahmen − Ausgaben',
    },
    market: {
      title: 'Markt',
      subtitle: 'Anlageerträge',
    },
    currency: {
      title: 'Währung',
      subtitle: 'Wechselkurse',
    },
    other: {
      title: 'Sonstiges',
      subtitle: 'Neue oder gelöschte Konten, Korrekturen',
    },
  },
  kinds: {
    title: 'Nach Art',
    assetShare: '{{percent}} des Vermögens',
    liabilityShare: '{{percent}} der Schulden',
    rateUnavailable: '{{accounts}}: kein Kurs verfügbar',
  },
  rates: {
    stale: 'Wechselkurse vom {{date}}',
    missing: 'Kein Kurs verfügbar. In der Summe fehlt: {{accounts}}.',
    refreshFailed: 'Wechselkurse konnten nicht geladen werden. Prüfe deine Verbindung.',
  },
  checkIn: {
    title: 'Kassensturz',
    subtitle: 'Alle Kontostände auf einmal aktualisieren',
  },
  insights: {
    title: 'Auswertungen',
    badge: 'Demnächst',
    message: 'Ausgabendiagramme, Budgets und Einblicke in deine Sparquote',
  },
};
