from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.schemas import RequestModel, ResponseModel

Language = Literal["en", "es", "de", "fr", "pt", "zh", "ja"]


def normalize_email(email: str) -> str:
    # Mail software decodes "=?utf-8?q?ada?=@..." and would deliver the code to "ada@...".
    if "=?" in email:
        raise ValueError("email must not contain an RFC 2047 encoded word")
    # EmailStr lowercases only the domain.
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeRequest(RequestModel):
    email: Email
    language: Language = "en"


class VerifyRequest(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class VerifyResponse(ResponseModel):
    token: str
    user_id: UUID
