import type { ReactNode } from 'react';

import type { AccountKind } from '../../domain/records';
import { IconBadge } from '../ui/IconBadge';
import { ACCOUNT_KIND_APPEARANCE } from '../ui/recordAppearance';

export function AccountIcon({ kind }: { kind: AccountKind }): ReactNode {
  return <IconBadge {...ACCOUNT_KIND_APPEARANCE[kind]} shape="square" />;
}
