import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from './contexts/services';
import { Routes } from './Routes';
import type { Services } from './services/types';

/** The composition root: every entry point calls it once, with its services. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  services.files.deleteTemporaryFiles();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <Routes />
    </ServicesContext>
  ));
}
