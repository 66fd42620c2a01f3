"""Records in their JSON form, for the tests and the benchmark."""

from typing import Any
from uuid import uuid4

JsonObject = dict[str, Any]

TIMESTAMP = "2027-01-13T09:00:00.000Z"
ACCOUNT_ID = "0b8f6c1e-5a0d-4c53-9d53-3f1c2f6f7a10"
CATEGORY_ID = "7c1d2a44-90be-4f0e-8a55-6d2b9e3c4f21"

TRANSACTION_TEMPLATE = {
    "type": "expense",
    "amount": 1500,
    "currency": "USD",
    "accountId": ACCOUNT_ID,
    "toAccountId": None,
    "toAmount": None,
    "categoryId": CATEGORY_ID,
    "note": "Lunch",
}
DATA_BY_RECORD_TYPE: dict[str, JsonObject] = {
    "account": {
        "name": "Cash",
        "kind": "cash",
        "currency": "USD",
        "openingBalance": 10000,
        "status": "active",
        "sortOrder": 0,
        "createdAt": TIMESTAMP,
    },
    "category": {
        "name": None,
        "type": "expense",
        "icon": "food",
        "keywords": ["ramen"],
        "isDefault": True,
        "status": "active",
    },
    "transaction": {
        **TRANSACTION_TEMPLATE,
        "date": "2027-01-13",
        "source": "assistantText",
        "rawPhrase": "Lunch 15",
        "originalAmount": None,
        "originalCurrency": None,
        "isOneOff": False,
        "recurringRuleId": None,
        "createdAt": TIMESTAMP,
    },
    "valuation": {
        "accountId": ACCOUNT_ID,
        "value": -150000,
        "date": "2027-01-13",
        "createdAt": TIMESTAMP,
    },
    "preferences": {"baseCurrency": "EUR", "defaultAccountId": ACCOUNT_ID},
    "fiPlan": {
        "currency": "USD",
        "annualSpendingOverride": 4_000_000,
        "annualSavingOverride": -100,
        "annualLoanPaymentOverride": None,
        "balanceOverride": None,
        "willPayOffLoans": False,
        "realReturnBasisPoints": 500,
        "withdrawalBasisPoints": 400,
        "accountIds": [ACCOUNT_ID],
        "birthYear": 1990,
        "retirementAge": 65,
        "stockPercent": 75,
        "retirementYearCount": 40,
    },
    "recurringRule": {
        **TRANSACTION_TEMPLATE,
        "frequency": "monthly",
        "startDate": "2027-01-31",
        "activeFromDate": "2027-01-31",
        "endDate": None,
        "status": "active",
        "createdAt": TIMESTAMP,
    },
}


def create_record(
    record_type: str = "transaction",
    *,
    record_id: str | None = None,
    updated_at: str = TIMESTAMP,
    deleted_at: str | None = None,
    **data: Any,
) -> JsonObject:
    return {
        "recordType": record_type,
        "id": record_id or str(uuid4()),
        "updatedAt": updated_at,
        "deletedAt": deleted_at,
        "data": {**DATA_BY_RECORD_TYPE[record_type], **data},
    }
