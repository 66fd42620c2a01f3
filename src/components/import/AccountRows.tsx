import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { NewAccountForm } from './NewAccountForm';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import type { AccountAssignment, AccountChoice, ImportPlan } from '../../domain/csv/plan/types';
import { FieldRow } from '../ui/FieldRow';
import { joinCaptions } from '../ui/joinCaptions';
import { OptionSheet } from '../ui/OptionSheet';
import { ACCOUNT_KIND_APPEARANCE } from '../ui/recordAppearance';
import { Sheet } from '../ui/Sheet';

interface AccountRowsProps {
  plan: ImportPlan;
  onChoose(key: string, choice: AccountChoice): void;
}

const NEW_ACCOUNT = 'new';

function AccountRow({
  assignment,
  plan,
  onChoose,
}: AccountRowsProps & { assignment: AccountAssignment }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { activeAccounts } = useReferenceData();
  const [openSheet, setOpenSheet] = useState<'accounts' | 'newAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { key, fileName, fileCurrency, account } = assignment;
  const title =
    plan.assignments.length === 1 ? t('csv.mapping.intoAccount') : fileName || account.currency;
  const openingBalance = plan.openingBalances.get(account.id);
  const options = activeAccounts
    .filter(({ currency }) => currency === (fileCurrency ?? currency))
    .map(({ id, name, kind, currency }) => ({
      value: id,
      label: name,
      detail: currency,
      ...ACCOUNT_KIND_APPEARANCE[kind],
    }));
  const subtitle = joinCaptions(
    account.name !== title && account.name,
    !account.existing && t('csv.mapping.newAccount'),
    account.currency,
    !!openingBalance &&
      t('csv.review.openingBalance', { amount: formatMoney(openingBalance, account.currency) }),
  );

  return (
    <>
      <FieldRow
        {...ACCOUNT_KIND_APPEARANCE[account.kind]}
        title={title}
        subtitle={subtitle}
        onPress={() => setOpenSheet(options.length > 0 ? 'accounts' : 'newAccount')}
      />
      <OptionSheet
        isOpen={openSheet === 'accounts'}
        onClose={closeSheet}
        title={t('csv.mapping.intoAccount')}
        options={[
          ...options,
          { value: NEW_ACCOUNT, label: t('csv.mapping.newAccount'), icon: Plus },
        ]}
        value={account.existing?.id ?? NEW_ACCOUNT}
        onSelect={(accountId) =>
          accountId === NEW_ACCOUNT ? setOpenSheet('newAccount') : onChoose(key, { accountId })
        }
      />
      <Sheet
        isOpen={openSheet === 'newAccount'}
        onClose={closeSheet}
        title={t('csv.mapping.newAccount')}
      >
        <NewAccountForm
          initialAccount={{
            name: account.existing ? fileName : account.name,
            kind: account.kind,
            currency: account.currency,
          }}
          isCurrencyFixed={fileCurrency !== null}
          onSubmit={(newAccount) => {
            closeSheet();
            onChoose(key, newAccount);
          }}
        />
      </Sheet>
    </>
  );
}

/** One row for each account of the file, showing where its rows go. */
export function AccountRows(props: AccountRowsProps): ReactNode {
  return props.plan.assignments.map((assignment) => (
    <AccountRow key={assignment.key} assignment={assignment} {...props} />
  ));
}
