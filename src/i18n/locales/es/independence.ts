import type { Messages } from '../../messages';

export const independence: Messages['independence'] = {
  title: 'Independencia',
  overline: 'Tu plan',
  reached: 'Alcanzado',
  outOfReach: 'Fuera de alcance',
  yearCount: {
    one: '{{count}} año',
    other: '{{count}} años',
  },
  monthCount: {
    one: '{{count}} mes',
    other: '{{count}} meses',
  },
  duration: '{{years}} y {{months}}',
  outcome: {
    date: 'Independencia en {{date}}',
    independent: 'Trabajar es opcional',
    unreachable: 'Inalcanzable a este ritmo',
  },
  card: {
    invitation: 'Tu plan en menos de un minuto',
    progress: '{{balance}} de {{target}} invertidos',
    incomplete: 'Incompleto: falta un tipo de cambio',
  },
  setup: {
    title: '¿Cuándo será opcional trabajar?',
    message:
      'Responde hasta tres preguntas rápidas para ver tu fecha. Cuando registres un mes completo, tu plan podrá usar tus cifras reales.',
    start: 'Crear mi plan',
    step: 'Pregunta {{step}} de {{stepCount}}',
    next: 'Siguiente',
    previous: 'Pregunta anterior',
    finish: 'Ver mi plan',
    questions: {
      spending: '¿Cuánto gastas al mes?',
      saving: '¿Cuánto ahorras al mes?',
      balance: '¿Cuánto tienes invertido?',
    },
    hints: {
      spending: 'Basta una cifra aproximada. Podrás cambiarla.',
      saving: 'Incluye tus aportes para la jubilación.',
      balance: 'Escribe 0 si estás empezando.',
    },
  },
  fiNumber: 'Capital objetivo',
  progress: '{{percent}} del camino',
  milestones: 'Hitos',
  perYear: 'Al año',
  overridden: 'Lo indicaste tú',
  useLedgerFigure: 'Usar {{amount}} de mi registro',
  shortHistory: {
    one: 'Basado en solo {{count}} mes completo, llevado a un año. Mejora a medida que registras.',
    other:
      'Basado en solo {{count}} meses completos, llevados a un año. Mejora a medida que registras.',
  },
  summary: {
    dateLead: 'A este ritmo, trabajar será opcional en',
    remaining: 'Quedan {{duration}}',
    independentLead: 'Según estas cifras',
    independentRemark: 'Lo lograste',
    unreachableLead: 'A este ritmo, la meta está',
    unreachableRemark: 'Prueba un cambio abajo',
  },
  projection: {
    title: 'Proyección',
    inTodaysMoney: 'En dinero de hoy',
    goal: 'Meta {{amount}}',
    scenario: 'Con un {{rate}}: {{outcome}}',
    independentNote: 'Si sigues ahorrando y no retiras nada.',
    description:
      'Proyección de {{balance}} hoy a {{finalBalance}} en {{year}}. La meta es {{goal}}.',
  },
  whatIf: {
    title: '¿Y si…?',
    label: 'Gasto mensual',
    same: 'Como ahora',
    less: '{{amount}} menos',
    more: '{{amount}} más',
    sooner: '{{duration}} antes\n{{outcome}}',
    later: '{{duration}} después\n{{outcome}}',
  },
  assumptions: {
    title: 'Supuestos',
    source: {
      one: 'De {{count}} mes de registro',
      other: 'De {{count}} meses de registro',
    },
  },
  figures: {
    spending: 'Gasto anual',
    loanPayments: 'Cuotas anuales de préstamos',
    saving: 'Ahorro anual',
    balance: 'Invertido hasta hoy',
  },
  figureHints: {
    spending: 'Lo que cuesta un año de tu vida, tras reembolsos y sin cuotas de préstamos.',
    loanPayments: 'Lo que pagas al año por tus préstamos, con intereses.',
    saving: 'Ingresos menos gastos y cuotas, sin rentas de inversión.',
    balance:
      'El dinero del que vivirás. Una cifra indicada aquí sustituye los saldos de tus cuentas.',
  },
  figureErrors: {
    notPositive: 'El gasto debe ser mayor que cero.',
    negative: 'Las cuotas no pueden ser negativas.',
    tooLarge: 'Ese importe es demasiado alto.',
  },
  loans: {
    title: 'Pagados para entonces',
    on: 'No cuentan en tu capital objetivo',
    off: 'Las cuotas cuentan como gasto',
  },
  oneOffs: {
    title: 'Excluir lo puntual',
    hint: 'Activa lo que no se repetirá y quedará fuera de tus cifras anuales.',
    empty: 'Nada destaca en estos meses.',
    expense: 'Mayores gastos',
    income: 'Mayores ingresos',
    transfer: 'Mayores pagos de préstamos',
  },
  accounts: {
    title: 'Cuentas incluidas',
    hint: 'Sus saldos suman lo que tienes invertido. Si incluyes una deuda, se resta.',
  },
  realReturn: {
    title: 'Rentabilidad real',
    hint: 'Cuánto crecen tus inversiones por encima de la inflación. Muchos planes suponen un 5 %; menos es más prudente.',
  },
  withdrawal: {
    title: 'Tasa de retiro',
    hint: 'La parte de tus inversiones de la que vives el primer año. Un 4 % exige 25 años de gastos; menos es más seguro.',
  },
  coast: {
    title: 'Coast FI',
    addAge: 'Añade tu edad para verlo',
    neededToday: 'Hoy bastarían {{amount}}',
    hint: 'El punto en que podrías dejar de ahorrar y el crecimiento bastaría para llegar a tu meta al jubilarte.',
    birthYear: 'Año de nacimiento',
    yearAndAge: '{{year}} ({{age}} años)',
    retirementAge: 'Edad de jubilación',
    removeAge: 'Quitar mi edad',
  },
  replay: {
    title: '¿Habría alcanzado?',
    withdrawing: 'Retirando un {{rate}}',
    result: 'En {{successCount}} de {{periodCount}} periodos',
    worstFailed: {
      one: 'El peor año para empezar fue {{year}}: el dinero duró {{count}} año.',
      other: 'El peor año para empezar fue {{year}}: el dinero duró {{count}} años.',
    },
    worstLasted: 'El peor año para empezar fue {{year}}, y aún quedó el {{percent}} del dinero.',
    legend:
      'Una barra por año de inicio: arriba, el dinero restante; abajo, los años que faltaron. Datos de EE. UU. de Robert Shiller.',
    settings: '{{percent}} en acciones, {{years}}',
    hint: 'Repite tus retiros desde cada año de inicio desde 1871. Lo que no está en acciones está en bonos.',
    stockShare: 'Parte en acciones',
    length: 'Debe durar',
  },
  method: {
    title: 'Cómo funciona',
    estimate: 'Es una estimación, no una promesa ni asesoramiento financiero.',
    target: {
      title: 'Tu capital objetivo',
      text: 'El gasto anual dividido por la tasa de retiro. Con un 4 %, son 25 años de gastos. Las cuotas de préstamos cuentan como gasto, salvo que indiques que estarán pagados.',
    },
    figures: {
      title: 'Tus cifras anuales',
      text: 'Salen de los últimos 12 meses completos de tu registro, sin lo puntual. Los reembolsos reducen el gasto. Las rentas de inversión no son ahorro, porque la rentabilidad ya las incluye. Una cifra tuya se mantiene hasta que vuelvas a la del registro.',
    },
    date: {
      title: 'La fecha',
      text: 'Tus inversiones crecen con la rentabilidad que indiques y el ahorro se suma al final de cada año. Todo está en dinero de hoy. La banda muestra 2 puntos menos y 2 puntos más de rentabilidad.',
    },
    replay: {
      title: 'La prueba histórica',
      text: 'Cada inicio de año se retira el mismo importe, ajustado por inflación, y la cartera se reequilibra. Se usan acciones y bonos a 10 años de EE. UU. de 1871 a 2025, derivados de los datos de Robert Shiller.',
    },
    limits: {
      title: 'Lo que no incluye',
      text: 'Impuestos sobre los retiros, comisiones, pensiones y cambios en tu vida. Los mercados no crecen de forma pareja, y otros países o décadas pueden rendir menos que EE. UU.',
    },
  },
};
