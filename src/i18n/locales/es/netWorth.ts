import type { Messages } from '../../messages';

export const netWorth: Messages['netWorth'] = {
  overline: 'En {{currency}}',
  total: 'Patrimonio neto',
  incompleteTotal: 'Patrimonio neto (incompleto)',
  assets: 'Activos',
  liabilities: 'Deudas',
  hideAmounts: 'Ocultar importes',
  showAmounts: 'Mostrar importes',
  empty: {
    title: 'Añade una cuenta para ver tu patrimonio neto.',
    message: 'Lo que tienes menos lo que debes, al día con cada movimiento.',
  },
  ranges: {
    threeMonths: '3M',
    oneYear: '1A',
    fiveYears: '5A',
    all: 'Todo',
  },
  chart: {
    range: 'Periodo',
    change: '{{amount}} desde el {{date}}',
    startsToday: 'Tu historial empieza hoy',
    description:
      'Gráfico: de {{startAmount}} el {{startDate}} a {{endAmount}} hoy. Mínimo {{minAmount}}, máximo {{maxAmount}}.',
  },
  change: {
    title: 'Qué ha cambiado',
    since: 'Desde el {{date}}',
    saved: {
      title: 'Ahorro',
      subtitle: 'Ingresos menos gastos',
    },
    market: {
      title: 'Mercado',
      subtitle: 'Rentabilidad de inversiones',
    },
    currency: {
      title: 'Divisas',
      subtitle: 'Cambios de cotización',
    },
    other: {
      title: 'Todo lo demás',
      subtitle: 'Cuentas añadidas o eliminadas, correcciones',
    },
  },
  kinds: {
    title: 'Por tipo',
    assetShare: '{{percent}} de los activos',
    liabilityShare: '{{percent}} de las deudas',
    rateUnavailable: '{{accounts}}: cambio no disponible',
  },
  rates: {
    stale: 'Tipos de cambio del {{date}}',
    missing: 'Cambio no disponible. El total no incluye {{accounts}}.',
    refreshFailed: 'No se pudieron obtener los tipos de cambio. Revisa tu conexión.',
  },
  checkIn: {
    title: 'Revisión mensual',
    subtitle: 'Actualiza todos los saldos de una vez',
  },
  insights: {
    title: 'Análisis',
    badge: 'Próximamente',
    message: 'Gráficos de gastos, presupuestos y análisis de tu tasa de ahorro',
  },
};
