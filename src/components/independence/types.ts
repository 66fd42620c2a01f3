import type { ResolvedFiPlan } from '../../domain/fiPlanFigures';
import type { Forecast } from '../../domain/fiPlanForecast';

export interface PlanProps {
  resolvedPlan: ResolvedFiPlan;
}

export interface ForecastProps extends PlanProps {
  forecast: Forecast;
}
