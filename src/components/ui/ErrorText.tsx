import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** The message beside a field that is wrong. */
export function ErrorText(props: TextProps & { children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Text role="alert" variant="caption" color="error" {...props} />;
}
