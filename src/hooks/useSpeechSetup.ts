import { useMutation, useQuery } from '@tanstack/react-query';

import { useForeground } from './useForeground';
import { useI18n } from '../contexts/i18n';
import { useServices } from '../contexts/services';
import type { SpeechStatus } from '../services/speech';

export interface SpeechSetup {
  /** undefined until the phone has answered. */
  status: SpeechStatus | undefined;
  requestPermission(): Promise<void>;
  downloadLanguage(): void;
  isDownloading: boolean;
  hasDownloadFailed: boolean;
}

/** Whether voice works in the app's language, and the actions that can make it work. */
export function useSpeechSetup(): SpeechSetup {
  const { speech } = useServices();
  const { language, locale } = useI18n();
  const { data, isError, refetch } = useQuery({
    queryKey: ['speechStatus', locale],
    queryFn: () => speech.getStatus({ language, locale }),
    refetchOnMount: 'always',
  });
  // The user may return from the system settings with another permission or language.
  useForeground(() => void refetch());
  const download = useMutation({ mutationFn: speech.downloadLanguage, onSettled: () => refetch() });

  return {
    status: isError ? { availability: 'unsupported', languageTag: locale } : data,
    async requestPermission() {
      await speech.requestPermission();
      await refetch();
    },
    downloadLanguage: () => data && download.mutate(data.languageTag),
    isDownloading: download.isPending,
    hasDownloadFailed: download.isError,
  };
}
