"""The synced record types, which mirror the app's src/domain/records.ts."""

from typing import Annotated, Literal

from pydantic import Field, StrictBool, StrictInt

from app.schemas import Currency, RequestModel
from app.sync.fields import (
    AccountName,
    Amount,
    Balance,
    CategoryName,
    IconName,
    Keywords,
    LocalDate,
    NonNegativeBalance,
    Note,
    Phrase,
    PlanAccountIds,
    RecordId,
    SortOrder,
    Timestamp,
)

Status = Literal["active", "archived"]


class AccountData(RequestModel):
    name: AccountName
    kind: Literal["cash", "bank", "investment", "otherAsset", "credit", "loan", "otherLiability"]
    currency: Currency
    opening_balance: Balance
    status: Status
    sort_order: SortOrder
    created_at: Timestamp


class CategoryData(RequestModel):
    name: CategoryName | None = None
    type: Literal["expense", "income"]
    icon: IconName
    keywords: Keywords
    is_default: StrictBool
    status: Status


class TransactionTemplate(RequestModel):
    type: Literal["expense", "income", "transfer"]
    amount: Amount
    currency: Currency
    account_id: RecordId
    to_account_id: RecordId | None = None
    to_amount: Amount | None = None
    category_id: RecordId | None = None
    note: Note


class TransactionData(TransactionTemplate):
    date: LocalDate
    source: Literal["manual", "assistantText", "assistantVoice", "import", "recurring"]
    raw_phrase: Phrase | None = None
    original_amount: Amount | None = None
    original_currency: Currency | None = None
    is_one_off: StrictBool = False
    recurring_rule_id: RecordId | None = None
    created_at: Timestamp


class ValuationData(RequestModel):
    account_id: RecordId
    value: Balance
    date: LocalDate
    created_at: Timestamp


class PreferencesData(RequestModel):
    base_currency: Currency
    default_account_id: RecordId | None = None


class FiPlanData(RequestModel):
    currency: Currency
    annual_spending_override: NonNegativeBalance | None = None
    annual_saving_override: Balance | None = None
    annual_loan_payment_override: NonNegativeBalance | None = None
    balance_override: Balance | None = None
    will_pay_off_loans: StrictBool
    real_return_basis_points: StrictInt = Field(ge=-500, le=2000)
    withdrawal_basis_points: StrictInt = Field(ge=50, le=2000)
    account_ids: PlanAccountIds | None = None
    birth_year: StrictInt | None = Field(default=None, ge=1900, le=2199)
    retirement_age: StrictInt = Field(ge=18, le=100)
    stock_percent: StrictInt = Field(ge=0, le=100)
    retirement_year_count: StrictInt = Field(ge=5, le=80)


class RecurringRuleData(TransactionTemplate):
    frequency: Literal["weekly", "monthly", "yearly"]
    start_date: LocalDate
    active_from_date: LocalDate
    end_date: LocalDate | None = None
    status: Literal["active", "paused"]
    created_at: Timestamp


class RecordMetadata(RequestModel):
    id: RecordId
    updated_at: Timestamp
    deleted_at: Timestamp | None = None


class AccountRecord(RecordMetadata):
    record_type: Literal["account"]
    data: AccountData


class CategoryRecord(RecordMetadata):
    record_type: Literal["category"]
    data: CategoryData


class TransactionRecord(RecordMetadata):
    record_type: Literal["transaction"]
    data: TransactionData


class ValuationRecord(RecordMetadata):
    record_type: Literal["valuation"]
    data: ValuationData


class PreferencesRecord(RecordMetadata):
    record_type: Literal["preferences"]
    data: PreferencesData


class FiPlanRecord(RecordMetadata):
    record_type: Literal["fiPlan"]
    data: FiPlanData


class RecurringRuleRecord(RecordMetadata):
    record_type: Literal["recurringRule"]
    data: RecurringRuleData


SyncRecord = Annotated[
    AccountRecord
    | CategoryRecord
    | TransactionRecord
    | ValuationRecord
    | PreferencesRecord
    | FiPlanRecord
    | RecurringRuleRecord,
    Field(discriminator="record_type"),
]
