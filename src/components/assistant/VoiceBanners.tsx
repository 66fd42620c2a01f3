import { openSettings } from 'expo-linking';
import Download from 'lucide-react-native/icons/download';
import Ear from 'lucide-react-native/icons/ear';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RecordingNotice } from '../../hooks/useRecording';
import type { SpeechSetup } from '../../hooks/useSpeechSetup';
import { Banner } from '../ui/Banner';

function DeniedBanner(): ReactNode {
  const { t } = useI18n();
  return (
    <Banner
      icon={MicOff}
      tone="neutral"
      message={t('assistant.voice.denied')}
      action={{ label: t('assistant.voice.openSettings'), onPress: () => void openSettings() }}
    />
  );
}

function DownloadBanner({ setup }: { setup: SpeechSetup }): ReactNode {
  const { t } = useI18n();
  if (setup.isDownloading) {
    return <Banner icon={Download} tone="neutral" message={t('assistant.voice.downloading')} />;
  }
  return (
    <Banner
      icon={Download}
      tone={setup.hasDownloadFailed ? 'error' : 'neutral'}
      message={t(
        `assistant.voice.${setup.hasDownloadFailed ? 'downloadFailed' : 'downloadNeeded'}`,
      )}
      action={{ label: t('assistant.voice.download'), onPress: setup.downloadLanguage }}
    />
  );
}

/** Why the mic is disabled, with the remedy if there is one. Renders nothing while voice works. */
export function SpeechSetupBanner({ setup }: { setup: SpeechSetup }): ReactNode {
  const { t } = useI18n();
  switch (setup.status?.availability) {
    case 'denied':
      return <DeniedBanner />;
    case 'downloadNeeded':
      return <DownloadBanner setup={setup} />;
    case 'unsupported':
      return <Banner icon={MicOff} tone="neutral" message={t('assistant.voice.unsupported')} />;
    default:
      return null;
  }
}

export function RecordingNoticeBanner({ notice }: { notice: RecordingNotice }): ReactNode {
  const { t } = useI18n();
  const message = t(`assistant.voice.${notice}`);
  useAnnouncement(message);
  if (notice === 'denied') return <DeniedBanner />;
  return <Banner icon={notice === 'noSpeech' ? Ear : MicOff} message={message} />;
}
