import type { Messages } from '../../messages';

export const independence: Messages['independence'] = {
  title: 'Freiheit',
  overline: 'Dein Plan',
  reached: 'Erreicht',
  outOfReach: 'Außer Reichweite',
  yearCount: {
    one: '{{count}} Jahr',
    other: '{{count}} Jahre',
  },
  monthCount: {
    one: '{{count}} Monat',
    other: '{{count}} Monate',
  },
  duration: '{{years}} {{months}}',
  outcome: {
    date: 'Unabhängig ab {{date}}',
    independent: 'Arbeit ist freiwillig',
    unreachable: 'In diesem Tempo nicht erreichbar',
  },
  card: {
    invitation: 'Dein Plan in unter einer Minute',
    progress: '{{balance}} von {{target}} angelegt',
    incomplete: 'Unvollständig: Ein Wechselkurs fehlt',
  },
  setup: {
    title: 'Wann wird Arbeit freiwillig?',
    message:
      'Beantworte bis zu drei kurze Fragen und sieh dein Datum. Nach einem vollen erfassten Monat kann dein Plan deine echten Zahlen nutzen.',
    start: 'Plan erstellen',
    step: 'Frage {{step}} von {{stepCount}}',
    next: 'Weiter',
    previous: 'Vorige Frage',
    finish: 'Plan anzeigen',
    questions: {
      spending: 'Was gibst du im Monat aus?',
      saving: 'Was sparst du im Monat?',
      balance: 'Was hast du bisher angelegt?',
    },
    hints: {
      spending: 'Ungefähr reicht. Du kannst es später ändern.',
      saving: 'Zähl deine Altersvorsorge mit.',
      balance: 'Gib 0 ein, wenn du gerade anfängst.',
    },
  },
  fiNumber: 'Zielvermögen',
  progress: '{{percent}} des Weges',
  milestones: 'Meilensteine',
  perYear: 'Pro Jahr',
  overridden: 'Von dir festgelegt',
  useLedgerFigure: '{{amount}} aus meinen Daten nehmen',
  shortHistory: {
    one: 'Beruht auf nur {{count}} vollen Monat, aufs Jahr hochgerechnet. Mit jedem Monat wird es genauer.',
    other:
      'Beruht auf nur {{count}} vollen Monaten, aufs Jahr hochgerechnet. Mit jedem Monat wird es genauer.',
  },
  summary: {
    dateLead: 'In diesem Tempo ist Arbeit freiwillig ab',
    remaining: 'Noch {{duration}}',
    independentLead: 'Nach diesen Zahlen',
    independentRemark: 'Geschafft',
    unreachableLead: 'In diesem Tempo ist das Ziel',
    unreachableRemark: 'Probier unten eine Änderung',
  },
  projection: {
    title: 'Prognose',
    inTodaysMoney: 'In heutiger Kaufkraft',
    goal: 'Ziel {{amount}}',
    scenario: '{{rate}} Rendite: {{outcome}}',
    independentNote: 'Wenn du weiter sparst und nichts entnimmst.',
    description:
      'Prognose von heute {{balance}} auf {{finalBalance}} im Jahr {{year}}. Das Ziel ist {{goal}}.',
  },
  whatIf: {
    title: 'Was wäre, wenn?',
    label: 'Ausgaben im Monat',
    same: 'Wie bisher',
    less: '{{amount}} weniger',
    more: '{{amount}} mehr',
    sooner: '{{duration}} früher\n{{outcome}}',
    later: '{{duration}} später\n{{outcome}}',
  },
  assumptions: {
    title: 'Annahmen',
    source: {
      one: 'Aus {{count}} Monat',
      other: 'Aus {{count}} Monaten',
    },
  },
  figures: {
    spending: 'Ausgaben im Jahr',
    loanPayments: 'Kreditraten im Jahr',
    saving: 'Sparbetrag im Jahr',
    balance: 'Bisher angelegt',
  },
  figureHints: {
    spending: 'Was ein Jahr deines Lebens kostet, nach Erstattungen und ohne Kreditraten.',
    loanPayments: 'Was du im Jahr für Kredite zahlst, samt Zinsen.',
    saving: 'Einnahmen minus Ausgaben und Kreditraten, ohne Kapitalerträge.',
    balance: 'Das Geld, von dem du leben wirst. Ein Betrag hier ersetzt deine Kontostände.',
  },
  figureErrors: {
    notPositive: 'Die Ausgaben müssen über null liegen.',
    negative: 'Kreditraten können nicht negativ sein.',
    tooLarge: 'Dieser Betrag ist zu hoch.',
  },
  loans: {
    title: 'Bis dahin abbezahlt',
    on: 'Zählen nicht zum Zielvermögen',
    off: 'Raten zählen als Ausgaben',
  },
  oneOffs: {
    title: 'Einmaliges weglassen',
    hint: 'Markiere, was nicht wiederkommt. Deine Jahreswerte lassen es dann weg.',
    empty: 'In diesen Monaten fällt nichts auf.',
    expense: 'Größte Ausgaben',
    income: 'Größte Einnahmen',
    transfer: 'Größte Kreditzahlungen',
  },
  accounts: {
    title: 'Einbezogene Konten',
    hint: 'Ihre Stände ergeben, was du angelegt hast. Einbezogene Schulden werden abgezogen.',
  },
  realReturn: {
    title: 'Rendite nach Inflation',
    hint: 'Wie stark deine Anlagen über die Inflation hinaus wachsen. Viele Pläne rechnen mit 5 %, weniger ist vorsichtiger.',
  },
  withdrawal: {
    title: 'Entnahmerate',
    hint: 'Der Anteil deiner Anlagen, von dem du im ersten Jahr lebst. 4 % bedeuten 25 Jahresausgaben, weniger ist sicherer.',
  },
  coast: {
    title: 'Coast FI',
    addAge: 'Gib dafür dein Alter an',
    neededToday: 'Heute reichten {{amount}}',
    hint: 'Ab hier könntest du aufhören zu sparen: Das Wachstum allein erreicht dein Ziel bis zum Ruhestand.',
    birthYear: 'Geburtsjahr',
    yearAndAge: '{{year}} ({{age}} Jahre)',
    retirementAge: 'Ruhestand mit',
    removeAge: 'Alter entfernen',
  },
  replay: {
    title: 'Hätte es gereicht?',
    withdrawing: 'Bei {{rate}} Entnahme',
    result: 'In {{successCount}} von {{periodCount}} Zeiträumen',
    worstFailed: {
      one: 'Das schlechteste Startjahr war {{year}}: Das Geld reichte {{count}} Jahr.',
      other: 'Das schlechteste Startjahr war {{year}}: Das Geld reichte {{count}} Jahre.',
    },
    worstLasted:
      'Das schlechteste Startjahr war {{year}}, und es blieben noch {{percent}} des Geldes.',
    legend:
      'Ein Balken pro Startjahr: nach oben das übrige Geld, nach unten die fehlenden Jahre. US-Renditen von Robert Shiller.',
    settings: '{{percent}} Aktien, {{years}}',
    hint: 'Spielt deine Entnahmen für jedes Startjahr seit 1871 durch. Was nicht in Aktien liegt, liegt in Anleihen.',
    stockShare: 'Aktienanteil',
    length: 'Muss reichen für',
  },
  method: {
    title: 'So funktioniert es',
    estimate: 'Das ist eine Schätzung, kein Versprechen und keine Finanzberatung.',
    target: {
      title: 'Dein Zielvermögen',
      text: 'Jahresausgaben geteilt durch die Entnahmerate. Bei 4 % sind das 25 Jahresausgaben. Kreditraten zählen als Ausgaben, außer du gibst an, dass die Kredite abbezahlt sein werden.',
    },
    figures: {
      title: 'Deine Jahreswerte',
      text: 'Sie stammen aus den letzten 12 vollen Monaten, ohne Einmaliges. Erstattungen senken die Ausgaben. Kapitalerträge gelten nicht als Sparen, denn die Rendite enthält sie schon. Ein eigener Wert bleibt, bis du zu deinen Daten zurückwechselst.',
    },
    date: {
      title: 'Das Datum',
      text: 'Deine Anlagen wachsen mit der gewählten Rendite, und dein Sparbetrag kommt am Jahresende dazu. Alles gilt in heutiger Kaufkraft. Das Band zeigt 2 Punkte weniger und 2 Punkte mehr Rendite.',
    },
    replay: {
      title: 'Der Blick in die Geschichte',
      text: 'Zu jedem Jahresbeginn wird inflationsbereinigt derselbe Betrag entnommen und die Aufteilung wiederhergestellt. Grundlage sind US-Aktien und zehnjährige US-Staatsanleihen von 1871 bis 2025, abgeleitet aus Robert Shillers Daten.',
    },
    limits: {
      title: 'Was fehlt',
      text: 'Steuern auf Entnahmen, Gebühren, Renten und Veränderungen in deinem Leben. Märkte wachsen nicht gleichmäßig, und andere Länder oder Jahrzehnte können schlechter laufen als die USA bisher.',
    },
  },
};
