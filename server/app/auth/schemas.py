from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.schemas import RequestModel, ResponseModel

Language = Literal["en", "es", "de", "fr", "pt", "zh", "ja"]
# EmailStr lowercases only the domain.
Email = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(RequestModel):
    email: Email
    language: Language = "en"


class VerifyRequest(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class VerifyResponse(ResponseModel):
    token: str
    user_id: UUID
